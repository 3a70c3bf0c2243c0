import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';

interface Props {
  title: string;
  /** Without the header, which holds `title` and a close button, `title` is only spoken. */
  hasHeader?: boolean;
  /** Called for the close button, a swipe-down and a press on the backdrop. */
  onClose: () => void;
  isOpen?: boolean;
  onHidden?: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content. As a route it needs `BOTTOM_SHEET_OPTIONS`. */
export function BottomSheet(props: Props): ReactNode {
  const { title, hasHeader = true, onClose, isOpen, onHidden, children } = props;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > 1;
  return (
    <SheetPanel
      label={title}
      isOpen={isOpen}
      isContentScrollable={isScrollable}
      onRequestClose={onClose}
      onHidden={onHidden}
      header={hasHeader ? <SheetHeader title={title} onClose={onClose} /> : <SheetHeader />}
    >
      <ScrollView
        scrollEnabled={isScrollable}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.large },
});
