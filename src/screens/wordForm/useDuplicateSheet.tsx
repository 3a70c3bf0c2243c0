import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Button } from '@/components/Button';
import { useSheet } from '@/components/sheets/SheetHost';
import { formatCount } from '@/domain/formatting';
import type { ProfileSummary, WordSummary } from '@/domain/views';
import { useStopPlaybackOnUnmount } from '@/hooks/usePlayback';
import { createStyles, radii, spacing } from '@/theme';

type DuplicateChoice = 'addVersion' | 'saveAnyway';

interface DuplicateOptions {
  profile: ProfileSummary;
  duplicate: WordSummary;
  /** Explains what adding as a version does, when it does more than that. */
  note?: string;
}

interface Props extends DuplicateOptions {
  title: string;
  onClose: (choice?: DuplicateChoice) => void;
}

function DuplicateChoices({ title, profile, duplicate, note, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { id, childForm, correctWord, versionCount, audio } = duplicate;
  const itemId = `duplicate-${id}`;
  useStopPlaybackOnUnmount(itemId);
  return (
    <>
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.word}>
        <View style={styles.texts}>
          <AppText variant="childSmall" numberOfLines={2}>
            {childForm}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary" numberOfLines={2} style={styles.correctWord}>
              {correctWord}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              · {formatCount(versionCount, 'version')}
            </AppText>
          </View>
        </View>
        {audio && (
          <PlayButton item={{ id: itemId, audio }} color={profile.color} label={childForm} />
        )}
      </View>
      {note && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {note}
        </AppText>
      )}
      <Button
        label={`Add as new version of ${correctWord}`}
        onPress={() => onClose('addVersion')}
      />
      <Button label="Save anyway" variant="secondary" onPress={() => onClose('saveAnyway')} />
      <Button label="Cancel" variant="plain" onPress={() => onClose()} />
    </>
  );
}

interface DuplicateSheet {
  /** Cancel resolves to undefined. */
  showDuplicateSheet(options: DuplicateOptions): Promise<DuplicateChoice | undefined>;
  isAwaitingChoice: boolean;
}

export function useDuplicateSheet(): DuplicateSheet {
  const showSheet = useSheet();
  const [isAwaitingChoice, setIsAsking] = useState(false);
  return {
    isAwaitingChoice,
    showDuplicateSheet(options) {
      const title = `${options.profile.name} already has this word`;
      setIsAsking(true);
      return showSheet<DuplicateChoice>({
        title,
        renderContent: (close) => <DuplicateChoices {...options} title={title} onClose={close} />,
      }).finally(() => setIsAsking(false));
    },
  };
}

const useStyles = createStyles((colors) => ({
  title: { paddingBottom: spacing.tiny },
  word: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  correctWord: { maxWidth: '100%' },
}));
