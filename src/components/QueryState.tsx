import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { GoBackButton } from './GoBackButton';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => unknown };
  notFoundTitle?: string;
  /** Wraps the loading, error and not-found states, when `children` renders a whole screen. */
  renderFrame?: (state: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data. Null data means that the record does not exist. */
export function QueryState<Data>({
  query,
  notFoundTitle = 'This isn’t here any more',
  renderFrame = (state) => state,
  children,
}: Props<Data>): ReactNode {
  if (query.data === null) {
    return renderFrame(
      <EmptyState icon="search" title={notFoundTitle} message="It may have been deleted.">
        <GoBackButton />
      </EmptyState>,
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return renderFrame(<LoadingState />);
  return renderFrame(
    <EmptyState
      icon="warning"
      title="This didn’t load"
      message="Nothing has been lost. Try again, or close Lellow and open it again."
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>,
  );
}
