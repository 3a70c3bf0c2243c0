import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useApplication } from '@/hooks/useApplication';

import { createDevControls } from './createDevControls';

export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const application = useApplication();
  useEffect(() => {
    globalThis.devControls = createDevControls(application);
  }, [application]);
  return children;
}
