import { hasSameTrim } from '@/audio/trimRange';
import type { ProfileColor, Recording } from '@/domain/types';
import { usePlayback } from '@/hooks/usePlayback';

import { useSheet } from '../sheets/SheetHost';
import { TrimEditor } from './TrimEditor';

/** Resolves with the trimmed recording for the caller to store, or null when nothing changed. */
type ShowTrimSheet = (audio: Recording, color: ProfileColor) => Promise<Recording | null>;

export function useTrimSheet(): ShowTrimSheet {
  const showSheet = useSheet();
  const playback = usePlayback();
  return async (audio, color) => {
    playback.stop();
    const trimmedAudio = await showSheet<Recording>({
      title: 'Trim recording',
      hasHeader: true,
      renderContent: (close) => <TrimEditor initialAudio={audio} color={color} onDone={close} />,
    });
    return trimmedAudio && !hasSameTrim(trimmedAudio, audio) ? trimmedAudio : null;
  };
}
