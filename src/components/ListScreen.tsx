import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '@/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props<Item> extends ScreenFrameProps {
  /** Scrolls with the list, below the title. */
  header?: ReactNode;
  /** Rows span the full width, so they bring their own horizontal padding. */
  list: FlashListProps<Item>;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A `Screen` whose content is a virtualized list. */
export function ListScreen<Item>({ header, list, listRef, ...frameProps }: Props<Item>): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ heading, paddingBottom, scrollProps }) => (
        <View style={styles.column}>
          <FlashList
            ref={listRef}
            {...scrollProps}
            keyboardDismissMode="on-drag"
            // With it on, a row inserted at the top would appear above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={
              <View style={styles.header}>
                {heading}
                {header}
              </View>
            }
            {...list}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, flex: 1 },
  header: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingBottom: spacing.tiny },
});
