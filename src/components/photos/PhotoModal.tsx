import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, ThemeContext, themes } from '@/theme';

import { AppText } from '../AppText';
import { useCloseOnBlur } from '../navigation';
import { RoundButton } from '../RoundButton';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen surface for the camera and for viewing a photo, dark in both colour schemes. */
export function PhotoModal({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeContext value={themes.dark}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
        >
          <View style={styles.header}>
            <RoundButton
              icon="close"
              label={`Close ${title}`}
              variant="neutral"
              onPress={onClose}
            />
            <AppText
              role="heading"
              variant="bodyStrong"
              isCentered
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {children}
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.screenBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  title: { flex: 1, marginEnd: sizes.touchTarget, paddingHorizontal: spacing.small },
});
