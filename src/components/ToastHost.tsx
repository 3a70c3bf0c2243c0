import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles, radii, shadows, sizes, spacing, ThemeContext, themes } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { ToastOptions } from './toast';

type ToastParameters = ToastConfigParams<Pick<ToastOptions, 'action'>>;

const TONE_ICONS = {
  success: <Icon name="checkCircle" size={20} color="successColor" />,
  info: <Icon name="info" size={20} color="textMuted" />,
  error: <Icon name="error" size={20} color="errorColor" />,
};

function ToastMessage({ type, text1, props: { action }, hide }: ToastParameters): ReactNode {
  const styles = useStyles();
  useAnnouncement(text1);
  return (
    <View style={styles.toast}>
      {TONE_ICONS[type as keyof typeof TONE_ICONS]}
      <AppText role="alert" variant="secondary" weight="medium" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
function renderToast(parameters: ToastParameters): ReactNode {
  return parameters.isVisible && <ToastMessage {...parameters} />;
}

const toastConfig: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Shows toasts above the tab bar and the record button, dark in both colour schemes. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + sizes.recordButton + spacing.extraLarge;
  const toast = (
    <ThemeContext value={themes.dark}>
      <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} />
    </ThemeContext>
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents sheets above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: sizes.maxContentWidth,
    marginHorizontal: spacing.large,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.floatingBackground,
    boxShadow: `0 0 0 1px ${colors.overlayEdgeColor}, ${shadows.toast}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.medium },
}));
