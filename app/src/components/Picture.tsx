import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { dimmed, RADIUS, wrappingRow } from '../styles/tokens';
import { Button } from './Button';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  uri: string;
  /** Empty where the text beside it says enough. */
  label: string;
}

export function Picture({ uri, label, style, contentFit }: Props): ReactElement {
  // A link's token changes each hour, but the picture behind its path never does.
  const cacheKey = uri.split('?')[0];
  return (
    <Image
      source={{ uri, cacheKey }}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={[{ backgroundColor: useColors().pressed, borderRadius: RADIUS }, style]}
    />
  );
}

interface GridProps {
  uris: string[];
  onOpen?(index: number): void;
  onRemove?(index: number): void;
}

export function PictureGrid({ uris, onOpen, onRemove }: GridProps): ReactElement | null {
  if (uris.length === 0) return null;
  return (
    <View style={wrappingRow}>
      {uris.map((uri, index) => {
        const picture = <Picture uri={uri} label={`Photo ${index + 1}`} style={styles.picture} />;
        return (
          <View key={index}>
            {onOpen ? (
              <Pressable
                role="button"
                aria-label={`Open photo ${index + 1}`}
                onPress={() => onOpen(index)}
                style={({ pressed }) => pressed && dimmed}
              >
                {picture}
              </Pressable>
            ) : (
              picture
            )}
            {onRemove && (
              <Button
                preset="plain"
                label="Remove"
                spokenLabel={`Remove photo ${index + 1}`}
                onPress={() => onRemove(index)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 96, height: 96 },
});
