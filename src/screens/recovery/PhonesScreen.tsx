import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ButtonRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { toCalendarDate } from '@/domain/calendarDate';
import { isolateText } from '@/domain/formatting';
import { useConnectedPhones, useSyncMutation, useSyncStatus } from '@/hooks/useSync';
import { useDateFormatter } from '@/hooks/useToday';
import type { ConnectedPhone } from '@/sync/SyncEngine';

interface RowProps {
  phone: ConnectedPhone;
  onDisconnected: () => Promise<unknown>;
}

function PhoneRow({ phone, onDisconnected }: RowProps): ReactNode {
  const confirm = useConfirmSheet();
  const { formatRelativeDate } = useDateFormatter();
  const name = isolateText(phone.deviceName);
  const disconnection = useSyncMutation(async (sync) => {
    await sync.disconnectPhone(phone.id);
    await onDisconnected();
    showToast(`${name} was disconnected`);
  }, showErrorToast);

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Disconnect ${name}?`,
      message:
        'It stops syncing, and keeps the words it already has. Your recovery code could connect it again, so replace the code if someone else knows it.',
      confirmLabel: 'Disconnect phone',
    });
    if (isConfirmed) disconnection.mutate();
  }

  const lastSeenDate = formatRelativeDate(toCalendarDate(phone.lastSeenAt));
  const button = {
    label: 'Disconnect',
    accessibilityLabel: `Disconnect ${phone.deviceName}`,
    isBusy: disconnection.isPending,
    onPress: () => void confirmDisconnection(),
  };
  return (
    <ButtonRow
      icon="phone"
      label={phone.deviceName}
      description={phone.isCurrent ? 'This phone' : `Last used: ${lastSeenDate}`}
      button={phone.isCurrent ? undefined : button}
    />
  );
}

/** The new code then opens through `RecoveryCodePrompt`. */
function FinishReviewButton(): ReactNode {
  const review = useSyncMutation(async (sync) => {
    await sync.replaceRecoveryCode();
    await sync.acknowledgePhoneReview();
  }, showErrorToast);
  return (
    <Button
      label="Finish and get a new code"
      isBusy={review.isPending}
      onPress={() => review.mutate()}
    />
  );
}

function PhoneList(): ReactNode {
  const { data: phones, error, isFetching, refetch } = useConnectedPhones();
  const isReviewNeeded = useSyncStatus((status) => status.isPhoneReviewNeeded);

  if (error) {
    const message = describeError(error, 'Nothing has changed. Please try again.');
    return (
      <EmptyState icon="cloudOff" title="Your phones didn’t load" message={message}>
        <Button label="Try again" isBusy={isFetching} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!phones) return <LoadingState />;
  return (
    <>
      {isReviewNeeded && (
        <Notice
          tone="warning"
          title="Are these all yours?"
          message="Disconnect any phone that shouldn’t be here, then get a new recovery code. Your family will need new invites too."
        />
      )}
      <ListGroup
        hasIcons
        footer="To add a phone, choose “Restore a backup” on it and enter your recovery code."
      >
        {phones.map((phone) => (
          <PhoneRow key={phone.id} phone={phone} onDisconnected={refetch} />
        ))}
      </ListGroup>
      {isReviewNeeded && <FinishReviewButton />}
    </>
  );
}

export function PhonesScreen(): ReactNode {
  return (
    <Screen title="Connected phones" subtitle="These phones can open your whole backup.">
      <PhoneList />
    </Screen>
  );
}
