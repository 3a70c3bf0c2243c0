import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { formatByteCount, formatCount } from '@/domain/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useShareFile } from '@/hooks/useExport';
import type { ExportedFile, ExportResult } from '@/import-export/temporaryFiles';

export interface ExportedFilesText {
  icon: IconName;
  title: string;
  message: string;
  /** Replaces `message` when there are several files. */
  partsMessage: string;
  shareLabel: string;
}

interface Props {
  result: ExportResult;
  text: ExportedFilesText;
}

/** A finished export. Its files are temporary until the parent sends them somewhere. */
export function ExportedFiles({ result: { files, missingFileCount }, text }: Props): ReactNode {
  const shareFile = useShareFile();
  const [sharedNames, setSharedNames] = useState<string[]>([]);
  const hasParts = files.length > 1;
  const nextFile = files.find(({ name }) => !sharedNames.includes(name)) ?? files[0];
  useAnnouncement(text.title);

  function openShareSheet(file: ExportedFile): void {
    shareFile.mutate(file, {
      onSuccess: () => setSharedNames((names) => [...names, file.name]),
      onError: () => showToast('The share sheet didn’t open. Please try again.', { tone: 'error' }),
    });
  }

  const shareButton = nextFile && (
    <Button
      label={hasParts ? `${text.shareLabel} part ${files.indexOf(nextFile) + 1}` : text.shareLabel}
      icon="share"
      isBusy={shareFile.isPending}
      onPress={() => openShareSheet(nextFile)}
    />
  );

  return (
    <Screen footer={shareButton}>
      {missingFileCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingFileCount, 'recording or photo is', 'recordings or photos are')} missing`}
          message="Every word is included. If this journal is still syncing, let it finish and try again."
        />
      )}
      <EmptyState
        icon={text.icon}
        title={text.title}
        message={hasParts ? text.partsMessage : text.message}
      />
      <ListGroup hasIcons>
        {files.map((file, index) => (
          <ListRow
            key={file.name}
            icon="file"
            label={hasParts ? `Part ${index + 1} of ${files.length}` : file.name}
            description={formatByteCount(file.byteCount)}
            hasChevron={false}
            trailing={hasParts && <Icon name="share" color="primaryColor" />}
            isDisabled={shareFile.isPending}
            onPress={hasParts ? () => openShareSheet(file) : undefined}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
