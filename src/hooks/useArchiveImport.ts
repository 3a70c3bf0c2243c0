import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { importArchive, type ArchiveImport } from '@/import-export/archive/importArchive';
import { CancelledError } from '@/import-export/createYielder';

import { useApplication } from './useApplication';
import { useTransferProgress } from './useTransferProgress';

export type ArchiveImportState =
  /** `picking` lasts while the system copies the chosen file, which is slow for a large one. */
  | { status: 'idle' | 'picking' }
  | { status: 'importing'; progress: number }
  | { status: 'succeeded'; result: ArchiveImport }
  | { status: 'failed'; error: Error };

export interface ArchiveImportControls {
  state: ArchiveImportState;
  /** Opens the document picker and imports the chosen file. */
  start: () => void;
  /** Cancels a running import, or dismisses the outcome of the last one. */
  stop: () => void;
}

/** Unmounting cancels a running import. */
export function useArchiveImport(): ArchiveImportControls {
  const { journal, services } = useApplication();
  const { progress, trackTransfer } = useTransferProgress();
  const [hasDocument, setHasDocument] = useState(false);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const document = await services.documentPicker.pickDocument();
      if (!document) return null;
      setHasDocument(true);
      return trackTransfer((onProgress) =>
        importArchive(journal, document.uri, { signal, onProgress }),
      );
    },
    onSuccess: (result) => result && services.haptics.play('success'),
  });

  function getState(): ArchiveImportState {
    if (isPending) return hasDocument ? { status: 'importing', progress } : { status: 'picking' };
    if (error && !(error instanceof CancelledError)) return { status: 'failed', error };
    return data ? { status: 'succeeded', result: data } : { status: 'idle' };
  }

  return {
    state: getState(),
    start() {
      abortControllerRef.current = new AbortController();
      setHasDocument(false);
      mutate(abortControllerRef.current.signal);
    },
    // An import that commits before it sees the cancellation still shows its result.
    stop: () => (isPending ? abortControllerRef.current?.abort() : reset()),
  };
}
