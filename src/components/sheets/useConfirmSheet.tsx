import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { useSheet } from './SheetHost';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with true when it is confirmed. */
export function useConfirmSheet(): (options: ConfirmOptions) => Promise<boolean> {
  const showSheet = useSheet();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = true }) => {
    const isConfirmed = await showSheet<boolean>({
      title,
      renderContent: (close) => (
        <>
          <View style={styles.question}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText color="textMuted" isCentered>
              {message}
            </AppText>
          </View>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
        </>
      ),
    });
    return isConfirmed ?? false;
  };
}

const styles = StyleSheet.create({ question: { gap: spacing.small, padding: spacing.small } });
