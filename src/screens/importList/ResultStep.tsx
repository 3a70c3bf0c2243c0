import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportPlan, RowOutcome } from '@/import-export/wordList/planImport';

import { describeAdditions } from './importMessages';

const OMITTED_OUTCOMES: [RowOutcome, string][] = [
  ['duplicate', 'Already there'],
  ['excluded', 'Unticked'],
  ['overLimit', 'Over the free limit'],
  ['invalid', 'Couldn’t be imported'],
];

interface Props {
  profile: ProfileSummary;
  plan: ImportPlan;
  /** Returns to the preview. */
  onReview: () => void;
}

export function ResultStep({ profile, plan, onReview }: Props): ReactNode {
  const { rowCounts } = plan;
  const message = describeAdditions(plan) || 'Everything in it was already in the journal.';
  useAnnouncement(message);
  const omittedOutcomes = OMITTED_OUTCOMES.filter(([outcome]) => rowCounts[outcome] > 0);
  const canReview = rowCounts.overLimit + rowCounts.invalid > 0;
  return (
    <Screen
      footer={
        <Button label="See the words" onPress={() => router.dismissTo(`/profiles/${profile.id}`)} />
      }
    >
      <EmptyState title="List imported" message={message} />
      {omittedOutcomes.length > 0 && (
        <ListGroup title="Left out">
          {omittedOutcomes.map(([outcome, label]) => (
            <ListRow key={outcome} label={label} value={formatCount(rowCounts[outcome], 'row')} />
          ))}
          {canReview && <ListRow label="Check the list again" tone="action" onPress={onReview} />}
        </ListGroup>
      )}
    </Screen>
  );
}
