import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { AppText } from './AppText';

/** The validation message under a row of a form. Renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="errorColor" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: {
    marginTop: -spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
});
