import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createApplication, type Application } from '@/application/createApplication';
import { createQueryClient, subscribeToJournalWrites } from '@/hooks/journalQueries';
import { ApplicationContext } from '@/hooks/useApplication';
import type { Services } from '@/services/Services';

interface Props {
  services: Services;
  children: ReactNode;
}

export function ApplicationProvider({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [application, setApplication] = useState<Application | null>(null);

  useEffect(() => {
    void createApplication(services).then(setApplication);
  }, [services]);

  useEffect(() => {
    if (!application) return;
    const unsubscribe = subscribeToJournalWrites(application.journal, queryClient);
    application.start();
    return () => {
      unsubscribe();
      void application.stop();
    };
  }, [application, queryClient]);

  if (!application) return null;
  return (
    <ApplicationContext value={application}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApplicationContext>
  );
}
