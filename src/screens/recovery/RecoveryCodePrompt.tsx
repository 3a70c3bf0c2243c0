import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSyncStatus } from '@/hooks/useSync';

const CODE_ROUTE = 'settings/recovery-code';

/** Routes with no form, recording or transfer that a sheet would interrupt. */
const INTERRUPTIBLE_ROUTES = [
  '(tabs)',
  '(tabs)/memories',
  '(tabs)/settings',
  'profiles/[profileId]',
  'profiles/[profileId]/members',
  'words/[wordId]',
  'settings/sync',
  'settings/phones',
  'settings/purchases',
];

/** Opens each new recovery code once. One that is still unsaved at launch only gets a notice. */
export function RecoveryCodePrompt(): null {
  const route = useSegments().join('/');
  const code = useSyncStatus((status) =>
    status.phase === 'loading' ? undefined : status.recoveryCode,
  );
  const handledCodeRef = useRef<typeof code>(undefined);

  useEffect(() => {
    if (handledCodeRef.current === undefined || route === CODE_ROUTE) handledCodeRef.current = code;
    if (!code || code === handledCodeRef.current || !INTERRUPTIBLE_ROUTES.includes(route)) return;
    handledCodeRef.current = code;
    router.push(`/${CODE_ROUTE}`);
  }, [code, route]);

  return null;
}
