import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecordingController } from '@/audio/recordingController';
import { RecorderPanel } from '@/components/audio/RecorderPanel';
import { Button } from '@/components/Button';
import { useCloseRoute } from '@/components/navigation';
import { QueryState } from '@/components/QueryState';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { showToast } from '@/components/toast';
import type { Draft } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import { useProfile } from '@/hooks/useProfiles';
import { useRecordingControllerFactory } from '@/hooks/useRecording';
import { spacing } from '@/theme';

import { getChooseWordRoute, getNewWordRoute } from '../drafts/draftRoutes';
import { useDiscardConfirmation } from '../drafts/useDiscardConfirmation';

interface Props {
  profile: ProfileSummary;
  controller: RecordingController;
}

function ProfileRecorder({ profile, controller }: Props): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const closeRoute = useCloseRoute();
  const isTakeHandledRef = useRef(false);

  // Closing, a swipe-down and Android's back button all unmount the sheet.
  useEffect(
    () => () =>
      void controller.stop('interrupted').then(() => {
        const { draft, failure } = controller.store.getState();
        if (!draft || failure === 'saveFailed' || isTakeHandledRef.current) return;
        showToast('Recording kept, to name later');
      }),
    [controller],
  );

  function replaceRoute(route: Href): void {
    if (isTakeHandledRef.current) return;
    isTakeHandledRef.current = true;
    router.replace(route);
  }

  async function discardTake(draft: Draft): Promise<void> {
    if (!(await confirmDiscard(draft))) return;
    isTakeHandledRef.current = true;
    closeRoute();
  }

  const renderTakeActions = (draft: Draft): ReactNode => (
    <View style={styles.actions}>
      <Button
        label="Discard"
        icon="trash"
        variant="plainDestructive"
        size="small"
        onPress={() => void discardTake(draft)}
      />
      {profile.wordCount > 0 && (
        <Button
          label="Add to a word"
          icon="versions"
          variant="plain"
          size="small"
          onPress={() => replaceRoute(getChooseWordRoute(draft))}
        />
      )}
    </View>
  );

  return (
    <RecorderPanel
      controller={controller}
      color={profile.color}
      onKeep={(draft) => replaceRoute(getNewWordRoute(draft))}
      onContinueWithoutAudio={() => replaceRoute(`/profiles/${profile.id}/words/new`)}
      renderTakeActions={renderTakeActions}
    />
  );
}

/** Starts recording as it opens. The word limit applies only later, when a word is saved. */
export function RecorderScreen({ profileId }: { profileId: string }): ReactNode {
  const profileQuery = useProfile(profileId);
  const closeRoute = useCloseRoute();
  const createController = useRecordingControllerFactory();
  const [controller] = useState(() => createController({ profileId }));
  const isIdle = useStore(controller.store, ({ phase }) => phase === 'idle');
  const title = isIdle ? 'New recording' : `Listening to ${profileQuery.data?.name}`;
  return (
    <BottomSheet title={title} onClose={closeRoute}>
      <QueryState query={profileQuery}>
        {(profile) => <ProfileRecorder profile={profile} controller={controller} />}
      </QueryState>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.extraLarge,
  },
});
