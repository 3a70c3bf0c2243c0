import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStyles, spacing } from '@/theme';

import { HAS_NATIVE_FORM_SHEET, useCloseRoute } from '../navigation';
import { PinnedNotice } from '../PinnedNotice';
import { RoundButton } from '../RoundButton';
import { ScrollContent } from '../ScrollContent';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';

interface Props {
  title: string;
  /** Speaks `title` without showing it, when the content has its own heading. */
  isTitleHidden?: boolean;
  /** Shows the round confirm button. */
  onConfirm?: () => void;
  confirmLabel?: string;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Stays in view above the content, wherever it has scrolled to. */
  errorMessage?: string | null;
  /** False lets the content fill the sheet and bring its own list and padding. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full-height sheet. Its route needs `FORM_SHEET_OPTIONS`. */
export function FormSheet({
  title,
  isTitleHidden = false,
  onConfirm,
  confirmLabel = 'Save',
  isBusy,
  isConfirmDisabled,
  errorMessage,
  isScrollable = true,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const closeRoute = useCloseRoute();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;

  const confirmButton = onConfirm && (
    <RoundButton
      icon="check"
      variant="filled"
      label={confirmLabel}
      isBusy={isBusy}
      isDisabled={isConfirmDisabled}
      onPress={onConfirm}
    />
  );
  const header = (
    <SheetHeader
      title={isTitleHidden ? undefined : title}
      onClose={closeRoute}
      action={confirmButton}
    />
  );
  const content = (
    <>
      {errorMessage ? (
        <View style={styles.error}>
          <PinnedNotice tone="error" message={errorMessage} />
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollContent paddingBottom={footer ? spacing.large : paddingBottom}>
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </>
  );

  if (HAS_NATIVE_FORM_SHEET) {
    return (
      <View style={styles.nativeSheet}>
        {/* Before Liquid Glass, iOS draws the area above a sheet black in both colour schemes. */}
        {!isLiquidGlassAvailable() && <StatusBar style="light" />}
        {header}
        {content}
      </View>
    );
  }
  return (
    <SheetPanel
      label={title}
      isFullHeight
      isContentScrollable
      onRequestClose={closeRoute}
      header={header}
    >
      {content}
    </SheetPanel>
  );
}

const useStyles = createStyles((colors) => ({
  nativeSheet: { flex: 1, backgroundColor: colors.formBackground },
  error: { ...contentColumn, paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
  fixedContent: { ...contentColumn, flex: 1 },
  footer: {
    ...contentColumn,
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.large,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.dividerColor,
  },
}));
