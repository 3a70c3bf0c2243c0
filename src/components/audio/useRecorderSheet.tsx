import type { Profile, Recording } from '@/domain/types';
import { useRecordingControllerFactory } from '@/hooks/useRecording';

import { useSheet } from '../sheets/SheetHost';
import { RecorderPanel } from './RecorderPanel';

interface RecorderSheetOptions {
  profile: Profile;
  replacedMediaId?: string;
  /** Called as soon as each take is a draft, even one that ends because the sheet was closed. */
  onTakeStored: (audio: Recording) => void;
}

/** Returns a function that records in a sheet over the current form, and resolves on closing. */
export function useRecorderSheet(): (options: RecorderSheetOptions) => Promise<void> {
  const showSheet = useSheet();
  const createController = useRecordingControllerFactory();
  return async ({ profile, replacedMediaId, onTakeStored }) => {
    const controller = createController({ profileId: profile.id, replacedMediaId });
    controller.store.subscribe(({ draft }, previousState) => {
      if (draft && draft !== previousState.draft) onTakeStored(draft.audio);
    });
    await showSheet({
      title: 'New recording',
      hasHeader: true,
      renderContent: (close) => (
        <RecorderPanel
          controller={controller}
          color={profile.color}
          onKeep={() => close()}
          onContinueWithoutAudio={() => close()}
        />
      ),
    });
  };
}
