import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { EmptyState } from '@/components/EmptyState';
import { useCloseRoute } from '@/components/navigation';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { Profile } from '@/domain/types';
import { useExport, type JournalExportKind } from '@/hooks/useExport';
import { useProfile } from '@/hooks/useProfiles';

import { ExportedFiles, type ExportedFilesText } from './ExportedFiles';
import { TransferProgress } from './TransferProgress';

interface ExportText extends ExportedFilesText {
  progressTitle: string;
}

function getExportText(format: JournalExportKind, name: string): ExportText {
  if (format === 'dictionary') {
    return {
      icon: 'book',
      progressTitle: `Making ${name}’s dictionary`,
      title: `${name}’s dictionary is ready`,
      message: 'Every word from A to Z, with photos and ages. Print it, or send it to the family.',
      partsMessage: 'There is so much that it comes in parts, each with its own cover.',
      shareLabel: 'Print or share',
    };
  }
  return {
    icon: 'archive',
    progressTitle: `Packing ${name}’s words`,
    title: `${name}’s archive is ready`,
    message:
      'Save it somewhere other than this phone. To listen without Lellow, unzip it on a computer and open index.html.',
    partsMessage:
      'It’s too big for one file, so save every part somewhere other than this phone. Each one opens on its own.',
    shareLabel: 'Save or share',
  };
}

function ProfileExport({
  profile,
  format,
}: {
  profile: Profile;
  format: JournalExportKind;
}): ReactNode {
  const { query, progress } = useExport(profile, format);
  const closeRoute = useCloseRoute();
  const text = getExportText(format, profile.name);
  if (query.data) return <ExportedFiles result={query.data} text={text} />;
  return (
    <Screen>
      {query.isError ? (
        <EmptyState
          icon="warning"
          title="That didn’t work"
          message={describeError(query.error, 'Your journal is unchanged. Please try again.')}
        >
          <Button label="Try again" onPress={() => void query.refetch()} />
        </EmptyState>
      ) : (
        <TransferProgress
          icon={text.icon}
          title={text.progressTitle}
          progress={progress}
          onCancel={closeRoute}
        />
      )}
    </Screen>
  );
}

interface Props {
  profileId: string;
  format: JournalExportKind;
}

export function ExportScreen({ profileId, format }: Props): ReactNode {
  return (
    <QueryState query={useProfile(profileId)} renderFrame={(state) => <Screen>{state}</Screen>}>
      {(profile) => <ProfileExport profile={profile} format={format} />}
    </QueryState>
  );
}
