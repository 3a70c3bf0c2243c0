import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile, Recording } from '@/domain/types';
import { useServices } from '@/hooks/useApplication';
import { useDraft, useUpdateDraft } from '@/hooks/useDrafts';
import { usePlayback } from '@/hooks/usePlayback';
import { useProfile } from '@/hooks/useProfiles';
import { useAttachAudioFile, useMicrophonePermission } from '@/hooks/useRecording';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { describeError } from '../describeError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useActionSheet } from '../sheets/useActionSheet';
import { showErrorToast, showToast } from '../toast';
import { Touchable } from '../Touchable';
import { CompactPlayer } from './CompactPlayer';
import { describeAttachmentRefusal } from './describeAttachmentRefusal';
import { useRecorderSheet } from './useRecorderSheet';
import { useTrimSheet } from './useTrimSheet';

interface Props {
  profileId: string;
  value: Recording | null;
  /** A new take or attached file is a draft until the form stores it in a version. */
  onChange: (value: Recording | null) => void;
}

function RecordPrompt({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Record how it sounds" onPress={onPress} style={styles.prompt}>
      <View style={styles.recordCircle}>
        <Icon name="microphone" color="onFill" />
      </View>
      <View style={styles.promptTexts}>
        <AppText variant="bodyStrong">Record how it sounds</AppText>
        <AppText variant="caption" color="textMuted">
          Optional, up to 1 minute
        </AppText>
      </View>
    </Touchable>
  );
}

/** A form's recording: record, play, retake, trim, attach a file or remove. */
export function RecordingCard({ profileId, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const playback = usePlayback();
  const profile = useProfile(profileId).data;
  const isDraft = Boolean(useDraft(value?.mediaId).data);
  const { permission, refreshPermission } = useMicrophonePermission();
  const attachment = useAttachAudioFile(profileId);
  const updateDraft = useUpdateDraft();
  const showRecorderSheet = useRecorderSheet();
  const showTrimSheet = useTrimSheet();
  const showActionSheet = useActionSheet();
  if (!profile) return <Card style={styles.card} />;

  function changeValue(audio: Recording | null): void {
    playback.stop();
    onChange(audio);
  }

  async function recordTake(child: Profile): Promise<void> {
    attachment.reset();
    const replacedMediaId = value?.mediaId;
    await showRecorderSheet({ profile: child, replacedMediaId, onTakeStored: changeValue });
    refreshPermission();
  }

  function attachFile(): void {
    attachment.mutate(undefined, {
      onSuccess: (result) => result && 'draft' in result && changeValue(result.draft.audio),
    });
  }

  async function trimRecording(audio: Recording, child: Profile): Promise<void> {
    const trimmedAudio = await showTrimSheet(audio, child.color);
    if (!trimmedAudio) return;
    changeValue(trimmedAudio);
    // The trim then survives a cancelled form, like the draft itself.
    if (isDraft) updateDraft.mutate(trimmedAudio, { onError: showErrorToast });
  }

  function removeRecording(audio: Recording): void {
    changeValue(null);
    showToast(isDraft ? 'Moved to your recordings to name' : 'Recording removed', {
      tone: 'info',
      action: { label: 'Undo', onPress: () => changeValue(audio) },
    });
  }

  const showOptions = (audio: Recording): void =>
    showActionSheet({
      title: 'Recording',
      actions: [
        { label: 'Trim', icon: 'trim', onPress: () => trimRecording(audio, profile) },
        { label: 'Attach a file instead', icon: 'attach', onPress: attachFile },
        {
          label: 'Remove',
          icon: 'trash',
          isDestructive: true,
          onPress: () => removeRecording(audio),
        },
      ],
    });

  const refusal = attachment.data && 'refusal' in attachment.data && attachment.data.refusal;

  return (
    <>
      {value ? (
        <Card style={[styles.card, styles.wrapping]}>
          <CompactPlayer
            item={{ id: 'form-recording', audio: value }}
            color={profile.color}
            label="the recording"
            style={styles.player}
          />
          <View style={styles.actions}>
            <Button label="Retake" variant="plain" onPress={() => void recordTake(profile)} />
            <IconButton
              icon="more"
              label="Recording options"
              isBusy={attachment.isPending}
              onPress={() => showOptions(value)}
            />
          </View>
        </Card>
      ) : (
        <Card style={styles.card}>
          <RecordPrompt onPress={() => void recordTake(profile)} />
          <IconButton
            icon="attach"
            label="Attach a recording"
            isBusy={attachment.isPending}
            onPress={attachFile}
          />
        </Card>
      )}
      {refusal && <Notice tone="error" message={describeAttachmentRefusal(refusal)} />}
      {attachment.error && (
        <Notice
          tone="error"
          message={describeError(attachment.error, 'That file couldn’t be opened. Try again.')}
        />
      )}
      {!value && permission === 'denied' && (
        <Notice
          icon="microphoneOff"
          message="The microphone is off for Lellow, so this will be saved without audio. You can add a recording later."
          action={{ label: 'Open settings', onPress: () => void device.openSettings() }}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.small,
    minHeight: sizes.touchTarget + 2 * spacing.large,
    paddingEnd: spacing.small,
  },
  // On a narrow phone or with large text, the actions move below the player.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  player: { flexGrow: 1, flexBasis: 190 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  promptTexts: { flex: 1 },
  recordCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.recordingColor,
  },
}));
