import { useState } from 'react';

import { useApplication } from './useApplication';

interface TransferProgress {
  /** From 0 to 1, in whole percent. */
  progress: number;
  /** Runs `transfer` with the screen kept on, because a locked phone suspends the app. */
  trackTransfer<Result>(
    transfer: (onProgress: (fraction: number) => void) => Promise<Result>,
  ): Promise<Result>;
}

export function useTransferProgress(): TransferProgress {
  const { services } = useApplication();
  const [progress, setProgress] = useState(0);
  return {
    progress,
    trackTransfer(transfer) {
      const releaseWakeLock = services.device.keepAwake(services.cryptography.createId());
      setProgress(0);
      return transfer((fraction) => setProgress(Math.floor(fraction * 100) / 100)).finally(
        releaseWakeLock,
      );
    },
  };
}
