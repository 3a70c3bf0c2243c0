import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createApplication, type Application } from '@/application/createApplication';
import { isDiskFullError } from '@/components/describeError';
import { createQueryClient, subscribeToJournalWrites } from '@/hooks/journalQueries';
import { ApplicationContext } from '@/hooks/useApplication';
import type { Services } from '@/services/Services';
import { NewerDatabaseError } from '@/storage/database/migrate';
import { fontAssets } from '@/theme/fontAssets';

import { AppearanceProvider } from './AppearanceProvider';
import { CalendarProvider } from './CalendarProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';

type Startup =
  | { status: 'opening' }
  | { status: 'open'; application: Application }
  | { status: 'failed'; error: unknown };

function describeStartupError(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Lellow needs an update',
      message:
        'Your journal was saved by a newer version of Lellow. Update the app to open it. Nothing has been deleted.',
    };
  }
  const nextStep = isDiskFullError(error)
    ? 'This phone is out of space. Free some up, then try again.'
    : 'Try again, or restart your phone.';
  return {
    title: 'Your journal won’t open',
    message: `${nextStep} Nothing has been deleted. Keep Lellow installed, because removing it erases your recordings.`,
  };
}

interface RunningProps {
  application: Application;
  children: ReactNode;
}

function RunningApplication({ application, children }: RunningProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const appearance = useStore(application.journal.preferences, (state) => state.appearance);

  useEffect(() => {
    const unsubscribe = subscribeToJournalWrites(application.journal, queryClient);
    application.start();
    return () => {
      unsubscribe();
      void application.stop();
    };
  }, [application, queryClient]);

  return (
    <AppearanceProvider appearance={appearance} device={application.services.device}>
      <ErrorBoundary>
        <ApplicationContext value={application}>
          <QueryClientProvider client={queryClient}>
            <CalendarProvider>{children}</CalendarProvider>
          </QueryClientProvider>
        </ApplicationContext>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

interface Props {
  services: Services;
  children: ReactNode;
}

/** Opens the journal and loads the fonts behind the splash screen, then renders `children`. */
export function ApplicationProvider({ services, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    createApplication(services).then(
      (application) => setStartup({ status: 'open', application }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, attemptCount]);

  function retryStartup(): void {
    setStartup({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  if (startup.status === 'opening' || !(areFontsLoaded || fontError)) return null;
  if (startup.status === 'open') {
    return <RunningApplication application={startup.application}>{children}</RunningApplication>;
  }
  return (
    <AppearanceProvider appearance="system" device={services.device}>
      <FailureScreen {...describeStartupError(startup.error)} onRetry={retryStartup} />
    </AppearanceProvider>
  );
}
