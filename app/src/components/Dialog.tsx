import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../styles/theme';
import { fill, RADIUS, space } from '../styles/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
}

export function Dialog({ title, onClose, children }: PropsWithChildren<Props>): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[fill, { backgroundColor: colors.scrim }]}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
          >
            <Text preset="heading" level={2}>
              {title}
            </Text>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { ...fill, justifyContent: 'center', alignItems: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    gap: space.md,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
