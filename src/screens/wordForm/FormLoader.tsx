import { useState, type ComponentProps, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GoBackButton } from '@/components/GoBackButton';
import { QueryState } from '@/components/QueryState';
import { FormSheet } from '@/components/sheets/FormSheet';
import type { ProfileSummary } from '@/domain/views';

interface Props<Data> {
  title: string;
  notFoundTitle: string;
  query: ComponentProps<typeof QueryState<Data>>['query'];
  children: (data: Data) => ReactNode;
}

/**
 * Renders a form with the first data that `query` returns. Later results are ignored, so that a
 * synced edit or deletion cannot reset or unmount what is being typed.
 */
export function FormLoader<Data extends { profile: ProfileSummary }>(
  props: Props<Data>,
): ReactNode {
  const { title, notFoundTitle, query, children } = props;
  const [firstData, setFirstData] = useState(query.data);
  if (!firstData && query.data) setFirstData(query.data);

  const renderFrame = (state: ReactNode): ReactNode => <FormSheet title={title}>{state}</FormSheet>;
  return (
    <QueryState
      query={{ data: firstData ?? query.data, isError: query.isError, refetch: query.refetch }}
      notFoundTitle={notFoundTitle}
      renderFrame={renderFrame}
    >
      {(data) =>
        data.profile.isReadOnly
          ? renderFrame(
              <EmptyState
                icon="lock"
                title="This journal is read-only"
                message="It isn’t being shared with you right now, so it can’t be changed. You can still listen."
              >
                <GoBackButton />
              </EmptyState>,
            )
          : children(data)
      }
    </QueryState>
  );
}
