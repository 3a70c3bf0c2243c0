import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useArchiveImport } from '@/hooks/useArchiveImport';

import { ArchiveImportStatus } from './ArchiveImportStatus';

export function RestoreScreen(): ReactNode {
  const archiveImport = useArchiveImport();
  return (
    <ArchiveImportStatus controls={archiveImport}>
      <Screen title="Restore a backup" subtitle="Bring back every word, recording and photo.">
        <ListGroup hasIcons footer="Restoring is free, however many words and children you have.">
          <ListRow
            icon="key"
            label="Enter a recovery code"
            description="If you used Sync & Sharing"
            onPress={() => router.navigate('/recover')}
          />
          <ListRow
            icon="archive"
            label="Choose an archive"
            description="A ZIP file saved from Lellow"
            isBusy={archiveImport.state.status === 'picking'}
            onPress={archiveImport.start}
          />
        </ListGroup>
      </Screen>
    </ArchiveImportStatus>
  );
}
