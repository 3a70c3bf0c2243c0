import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';

/** Names the word that a version form belongs to. */
export function WordCaption({ correctWord }: { correctWord: string }): ReactNode {
  return (
    <AppText variant="secondary" color="textMuted" isCentered numberOfLines={2}>
      For the word <AppText variant="secondaryStrong">{correctWord}</AppText>
    </AppText>
  );
}
