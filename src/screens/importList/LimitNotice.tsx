import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/formatting';
import { FREE_WORD_COUNT } from '@/domain/limits';
import type { ProfileSummary } from '@/domain/views';
import { usePaywall } from '@/hooks/usePaywall';
import type { ImportPlan } from '@/import-export/wordList/planImport';

interface Props {
  profile: ProfileSummary;
  plan: ImportPlan;
}

export function LimitNotice({ profile, plan }: Props): ReactNode {
  const { requireFeature } = usePaywall();
  if (plan.overLimitWordCount === 0) return null;

  const isOwner = profile.role === 'owner';
  const sentences = [
    `The free journal holds ${FREE_WORD_COUNT} words.`,
    plan.rowCounts.newWord > 0 && 'Untick words to choose which ones go in.',
    !isOwner && 'To import them all, ask the person who shared it to get Unlimited words.',
  ];
  const action = {
    label: 'Get Unlimited words',
    onPress: () => void requireFeature('unlimitedWords'),
  };
  return (
    <Notice
      tone="warning"
      icon="lock"
      title={`${formatCount(plan.overLimitWordCount, 'word')} won’t fit`}
      message={sentences.filter(Boolean).join(' ')}
      action={isOwner ? action : undefined}
    />
  );
}
