import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigationContainerRef } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type RefObject } from 'react';

import type { Journal } from '@/storage/Journal';
import { getProfile } from '@/storage/profileQueries';

import { getRouteName, type Navigation } from './getRouteName';
import { JOURNAL_QUERY_KEY } from './journalQueries';
import { useApplication } from './useApplication';

async function openLastProfile(
  journal: Journal,
  navigation: Navigation,
  hasTappedReminderRef: RefObject<boolean>,
): Promise<void> {
  const { lastProfileId } = journal.preferences.getState();
  if (!lastProfileId || !(await getProfile(journal, lastProfileId))) return;
  // The router may still have the reminder's route in its queue.
  if (hasTappedReminderRef.current) return;
  // On any other route, a link has opened the app.
  if (getRouteName(navigation) !== 'index') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = navigation.addListener('state', () => {
      unsubscribe();
      resolve();
    });
    router.push(`/profiles/${lastProfileId}`);
  });
}

/**
 * Opens the last-used child's word list, and hides the splash screen once the first screen has
 * its data. Returns true until then.
 */
export function useLaunchRoute(hasTappedReminderRef: RefObject<boolean>): boolean {
  const { journal, recoverFiles } = useApplication();
  const navigation = useNavigationContainerRef();
  const queryClient = useQueryClient();
  const [isLaunching, setIsLaunching] = useState(true);

  useEffect(() => {
    // Without `cancelRefetch`, this waits for the reads in progress and starts none.
    const waitForReads = (): Promise<void> =>
      queryClient.refetchQueries(
        { queryKey: [JOURNAL_QUERY_KEY], fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
    openLastProfile(journal, navigation, hasTappedReminderRef)
      .then(waitForReads)
      .catch((error: unknown) => console.warn('Opening lastProfileId failed', error))
      .finally(() => setIsLaunching(false));
  }, [journal, navigation, queryClient, hasTappedReminderRef]);

  useEffect(() => {
    if (isLaunching) return;
    SplashScreen.hide();
    void recoverFiles();
  }, [isLaunching, recoverFiles]);

  return isLaunching;
}
