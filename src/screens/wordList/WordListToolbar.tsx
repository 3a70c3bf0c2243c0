import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { showErrorToast, showFailureToast, showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import type { ProfileSummary } from '@/domain/views';
import { useAddRoutes } from '@/hooks/useAddRoutes';
import { usePlayAll } from '@/hooks/usePlayAll';
import { type WordFilter } from '@/hooks/useWordList';
import { createStyles, radii, shadows, sizes, spacing } from '@/theme';

function PlayAllButton({
  filter,
  isDisabled,
}: {
  filter: WordFilter;
  isDisabled: boolean;
}): ReactNode {
  const { isPlaying, play, stop } = usePlayAll(filter);

  async function playRecordings(): Promise<void> {
    try {
      if (!(await play())) showToast('None of these words has a recording yet.', { tone: 'info' });
    } catch (error) {
      const fallback = 'The recordings couldn’t be played. Please try again.';
      showFailureToast(error, fallback);
    }
  }

  return (
    <RoundButton
      icon={isPlaying ? 'stop' : 'playAll'}
      label={isPlaying ? 'Stop playing' : 'Play all'}
      size={sizes.button}
      isDisabled={isDisabled}
      onPress={isPlaying ? stop : playRecordings}
    />
  );
}

interface Props {
  profile: ProfileSummary;
  filter: WordFilter;
  /** Called as a recording or a new word starts, which the current search could hide. */
  onAdd: () => void;
}

export function WordListToolbar({ profile, filter, onAdd }: Props): ReactNode {
  const styles = useStyles();
  const { openNewWord } = useAddRoutes();
  return (
    <View style={styles.toolbar}>
      <PlayAllButton filter={filter} isDisabled={profile.wordCount === 0} />
      {!profile.isReadOnly && (
        <>
          {/* No limit check: the recording is kept as a draft whatever the word count. */}
          <Touchable
            aria-label="Record"
            onPress={() => {
              onAdd();
              router.navigate(`/profiles/${profile.id}/record`);
            }}
            style={styles.recordButton}
          >
            <View style={styles.recordRing} />
          </Touchable>
          <RoundButton
            icon="add"
            label="Add word"
            variant="filled"
            size={sizes.button}
            onPress={() => {
              onAdd();
              openNewWord(profile.id).catch(showErrorToast);
            }}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.extraLarge + spacing.tiny,
  },
  recordButton: {
    width: sizes.recordButton,
    height: sizes.recordButton,
    padding: spacing.small,
    borderRadius: radii.round,
    backgroundColor: colors.recordingColor,
    boxShadow: shadows.floating,
  },
  recordRing: { flex: 1, borderRadius: radii.round, borderWidth: 3, borderColor: colors.onFill },
}));
