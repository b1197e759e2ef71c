import type { Photo } from '@tenant-resident/contract';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Picture, PictureGrid } from '../../components/Picture';
import { useColors } from '../../styles/theme';
import { dimmed, fill, space } from '../../styles/tokens';

/** Thumbnails that open at full size. A single photo gets the page's width. */
export function PhotoGallery({ photos }: { photos: Photo[] }): ReactElement {
  const [openIndex, setOpenIndex] = useState<number>();
  const { ground } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const open = openIndex === undefined ? undefined : photos[openIndex];
  const only = photos.length === 1 ? photos[0] : undefined;
  const close = (): void => setOpenIndex(undefined);

  return (
    <>
      {only ? (
        <Pressable
          role="button"
          aria-label="Open photo"
          onPress={() => setOpenIndex(0)}
          style={({ pressed }) => pressed && dimmed}
        >
          <Picture uri={only.thumbnail_url} label="Photo" style={styles.single} />
        </Pressable>
      ) : (
        <PictureGrid uris={photos.map((photo) => photo.thumbnail_url)} onOpen={setOpenIndex} />
      )}
      {open && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={close}>
          <View style={[fill, { backgroundColor: ground, paddingTop: top, paddingBottom: bottom }]}>
            <View style={styles.bar}>
              <Button icon="x" label="Close" onPress={close} />
            </View>
            <ScrollView maximumZoomScale={4} contentContainerStyle={fill}>
              <Picture uri={open.url} label="Photo at full size" contentFit="contain" style={fill} />
            </ScrollView>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  single: { width: '100%', maxWidth: 420, aspectRatio: 4 / 3 },
  bar: { alignItems: 'flex-end', padding: space.sm },
});
