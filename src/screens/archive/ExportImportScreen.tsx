import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { CheckRow, ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useArchiveImport, type ArchiveImportControls } from '@/hooks/useArchiveImport';
import { usePreference } from '@/hooks/usePreferences';
import { useProfiles } from '@/hooks/useProfiles';

import { ArchiveImportStatus } from './ArchiveImportStatus';

const AVATAR_SIZE = 36;

function ExportRows({ profile: { id, name, wordCount } }: { profile: ProfileSummary }): ReactNode {
  return (
    <ListGroup hasIcons title={`Keep ${name}’s words`}>
      <ListRow
        icon="archive"
        label="Export an archive"
        description="A full backup that plays in any browser"
        onPress={() => router.navigate(`/profiles/${id}/archive`)}
      />
      <ListRow
        icon="book"
        label="Print a dictionary"
        description={wordCount > 0 ? 'An A–Z PDF with photos and ages' : 'Add a word first'}
        isDisabled={wordCount === 0}
        onPress={() => router.navigate(`/profiles/${id}/dictionary`)}
      />
    </ListGroup>
  );
}

interface OptionsProps {
  profiles: ProfileSummary[];
  archiveImport: ArchiveImportControls;
}

function TransferOptions({ profiles, archiveImport }: OptionsProps): ReactNode {
  const [selectedId, setSelectedId] = useState(usePreference('lastProfileId'));
  const selectedProfile = profiles.find(({ id }) => id === selectedId) ?? profiles[0];
  return (
    <>
      {profiles.length > 1 && (
        <ListGroup title="Whose words?">
          {profiles.map((profile) => (
            <CheckRow
              key={profile.id}
              leading={<Avatar profile={profile} size={AVATAR_SIZE} />}
              label={profile.name}
              description={formatCount(profile.wordCount, 'word')}
              isChecked={profile === selectedProfile}
              onPress={() => setSelectedId(profile.id)}
            />
          ))}
        </ListGroup>
      )}
      {selectedProfile && <ExportRows profile={selectedProfile} />}
      <ListGroup
        hasIcons
        title="Bring words in"
        footer="Importing adds what is missing and keeps your newer changes."
      >
        <ListRow
          icon="import"
          label="Import an archive"
          description="A ZIP file saved from Lellow"
          isBusy={archiveImport.state.status === 'picking'}
          onPress={archiveImport.start}
        />
        {selectedProfile && !selectedProfile.isReadOnly && (
          <ListRow
            icon="list"
            label="Import a list"
            description="From a note or a spreadsheet"
            onPress={() => router.navigate(`/profiles/${selectedProfile.id}/import-list`)}
          />
        )}
      </ListGroup>
    </>
  );
}

export function ExportImportScreen(): ReactNode {
  const profilesQuery = useProfiles();
  const archiveImport = useArchiveImport();
  return (
    <ArchiveImportStatus controls={archiveImport}>
      <Screen title="Export and import">
        <QueryState query={profilesQuery}>
          {(profiles) => <TransferOptions profiles={profiles} archiveImport={archiveImport} />}
        </QueryState>
      </Screen>
    </ArchiveImportStatus>
  );
}
