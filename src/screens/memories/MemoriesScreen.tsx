import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { formatYearsAgo, type Memory } from '@/domain/memoryViews';
import { useMemories } from '@/hooks/useMemories';
import { spacing } from '@/theme';

import { EmptyMemories } from './EmptyMemories';
import { MemoryCard } from './MemoryCard';

const TITLE = 'Memories';

/** A string is the heading of the memories after it. */
type Row = string | Memory;

function insertYearHeadings(memories: Memory[]): Row[] {
  return memories.flatMap((memory, index) =>
    memory.yearsAgo === memories[index - 1]?.yearsAgo
      ? [memory]
      : [formatYearsAgo(memory.yearsAgo), memory],
  );
}

function renderRow({ item }: { item: Row }): ReactElement {
  if (typeof item !== 'string') return <MemoryCard memory={item} />;
  return (
    <AppText role="heading" variant="heading" style={styles.yearHeading}>
      {item}
    </AppText>
  );
}

const renderFrame = (content: ReactNode): ReactNode => <Screen title={TITLE}>{content}</Screen>;

export function MemoriesScreen(): ReactNode {
  const query = useMemories();
  return (
    <QueryState query={query} renderFrame={renderFrame}>
      {(memories) =>
        memories.length === 0 ? (
          renderFrame(<EmptyMemories />)
        ) : (
          <ListScreen
            title={TITLE}
            list={{
              data: insertYearHeadings(memories),
              renderItem: renderRow,
              keyExtractor: (row) => (typeof row === 'string' ? row : row.version.id),
              getItemType: (row) => typeof row,
              onEndReached: () => void query.fetchNextPage({ cancelRefetch: false }),
            }}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  yearHeading: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
});
