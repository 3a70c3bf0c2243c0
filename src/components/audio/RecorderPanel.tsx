import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type {
  RecordingController,
  RecordingEndReason,
  RecordingFailure,
} from '@/audio/recordingController';
import type { Draft, ProfileColor } from '@/domain/types';
import { useServices } from '@/hooks/useApplication';
import { useMicrophonePermission } from '@/hooks/useRecording';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { showToast } from '../toast';
import { InlinePlayer } from './InlinePlayer';
import { LiveRecorder } from './LiveRecorder';
import { PreviewControls } from './PreviewControls';
import { TALL_WAVEFORM_HEIGHT } from './WaveformBand';

const FAILURE_MESSAGES: Record<Exclude<RecordingFailure, 'saveFailed'>, string> = {
  permissionDenied:
    'Lellow isn’t allowed to use the microphone. Turn it on in your phone’s settings.',
  startFailed:
    'The recording couldn’t start. End any call, check that this phone has free space, and try again.',
  tooShort: 'That was too short to hear. Try again.',
  recorderFailed:
    'The phone stopped the recording before it was finished. Check that it has free space, and try again.',
};

const END_MESSAGES: Partial<Record<RecordingEndReason, string>> = {
  limitReached: 'That’s a full minute, so the recording stopped. All of it is kept.',
  interrupted: 'The recording was interrupted. Everything up to then is kept.',
};

const RECOVERY_MESSAGE =
  'The recording isn’t saved yet. Free up some space, and it will be in your recordings to name the next time Lellow starts.';

interface Props {
  controller: RecordingController;
  color: ProfileColor;
  onKeep: (draft: Draft) => void;
  onContinueWithoutAudio: () => void;
  /** Further actions for a stored take. */
  renderTakeActions?: (draft: Draft) => ReactNode;
}

/** The content of a recorder sheet. It records from the moment it mounts until it unmounts. */
export function RecorderPanel(props: Props): ReactNode {
  const { controller, color, onKeep, onContinueWithoutAudio, renderTakeActions } = props;
  const { device } = useServices();
  const { permission } = useMicrophonePermission();
  const { phase, failure, endReason, draft } = useStore(
    controller.store,
    useShallow(({ durationMs, levels, ...stateWithoutMeter }) => stateWithoutMeter),
  );

  useEffect(() => {
    controller.start();
    return () =>
      void controller.stop('interrupted').then(() => {
        if (controller.store.getState().failure !== 'saveFailed') return;
        showToast(RECOVERY_MESSAGE, { tone: 'error' });
      });
  }, [controller]);

  if (phase !== 'idle') return <LiveRecorder controller={controller} />;

  if (failure === 'saveFailed') {
    return (
      <EmptyState
        icon="warning"
        title="Not saved yet"
        message="The recording is still here, but it couldn’t be added to the journal. Check that this phone has free space, then try again."
      >
        <Button label="Try again" onPress={() => void controller.retrySave()} />
      </EmptyState>
    );
  }

  if (draft) {
    const endMessage = endReason && END_MESSAGES[endReason];
    const item = { id: 'recorder-take', audio: draft.audio };
    const playerProps = { item, color, label: 'the new recording' };
    return (
      <>
        {failure && (
          <Notice
            tone="error"
            title="Your earlier recording is kept"
            message={FAILURE_MESSAGES[failure]}
          />
        )}
        {!failure && endMessage && <Notice message={endMessage} />}
        <InlinePlayer {...playerProps} height={TALL_WAVEFORM_HEIGHT} />
        {renderTakeActions?.(draft)}
        <PreviewControls
          {...playerProps}
          secondaryAction={{ label: 'Retake', onPress: controller.start }}
          primaryAction={{ label: 'Keep', onPress: () => onKeep(draft) }}
        />
      </>
    );
  }

  // The permission can be granted in Settings while this sheet stays open.
  if (failure === 'permissionDenied' && permission !== 'granted') {
    return (
      <EmptyState
        icon="microphoneOff"
        title="Microphone is off"
        message="Lellow needs it to keep your child’s voice, and listens only while you record. You can turn it on in your phone’s settings."
      >
        <Button label="Open settings" onPress={() => void device.openSettings()} />
        <Button label="Continue without audio" variant="plain" onPress={onContinueWithoutAudio} />
      </EmptyState>
    );
  }

  return (
    <>
      {failure && failure !== 'permissionDenied' && (
        <Notice tone="error" message={FAILURE_MESSAGES[failure]} />
      )}
      <LiveRecorder controller={controller} />
    </>
  );
}
