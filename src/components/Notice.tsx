import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useTheme, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'info', iconColor: 'textMuted', background: 'noticeBackground' },
  success: { icon: 'checkCircle', iconColor: 'successColor', background: 'noticeBackground' },
  warning: { icon: 'warning', iconColor: 'textPrimary', background: 'memoryBackground' },
  error: { icon: 'error', iconColor: 'errorColor', background: 'errorBackground' },
} satisfies Record<string, { icon: IconName; iconColor: ColorToken; background: ColorToken }>;

export interface NoticeAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

/** An explanation or error inside a screen, with an optional next step. */
export function Notice(props: Props): ReactNode {
  const { message, title, tone = 'info', icon, action, secondaryAction } = props;
  const { colors } = useTheme();
  const appearance = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[appearance.background] }]}>
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.iconColor} />
      <View style={styles.texts}>
        {title && <AppText variant="secondaryStrong">{title}</AppText>}
        <AppText role={isError ? 'alert' : undefined} variant="secondary">
          {message}
        </AppText>
        {action && (
          <View style={styles.actions}>
            <Button {...action} variant="plain" size="small" style={styles.action} />
            {secondaryAction && (
              <Button {...secondaryAction} variant="plain" size="small" style={styles.action} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: 2 },
  action: { maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.large,
    marginStart: -spacing.tiny,
    marginTop: -spacing.tiny,
    marginBottom: -spacing.small,
  },
});
