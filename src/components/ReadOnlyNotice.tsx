import type { ReactNode } from 'react';

import { useProfileSyncState } from '@/hooks/useSync';
import type { ProfileSyncStatus } from '@/sync/SyncStatus';

import { Notice, type NoticeAction } from './Notice';

const REASONS: Partial<Record<ProfileSyncStatus['state'], string>> = {
  lapsed:
    'The subscription of the person who shared it has ended. You can still listen, and sharing starts again when they renew.',
  removed:
    'The person who shared it has removed you. You can still listen. To add words again, ask them for a new invite.',
  left: 'You left this journal. You can still listen. To add words again, ask for a new invite.',
  deleted:
    'The person who shared it has deleted the journal. This copy stayed because it holds something you hadn’t sent. You can listen or export it.',
};

const DISCONNECTED_REASON =
  'This phone is no longer connected to the journal. You can still listen. To add words again, ask for a new invite.';

interface Props {
  profileId: string;
  action?: NoticeAction;
}

export function ReadOnlyNotice({ profileId, action }: Props): ReactNode {
  const message = REASONS[useProfileSyncState(profileId)] ?? DISCONNECTED_REASON;
  return <Notice icon="lock" title="This is a read-only copy" message={message} action={action} />;
}
