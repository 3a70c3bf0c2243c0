import { useServices } from '@/hooks/useApplication';

import { showToast } from './toast';

interface TextActions {
  copyText(text: string, confirmation: string): void;
  shareText(text: string): void;
  /** Reads the clipboard only when called, since the system tells the user about each read. */
  pasteText(onPaste: (text: string) => void): void;
}

const createErrorHandler = (message: string) => (): void => showToast(message, { tone: 'error' });

/** The clipboard and the share sheet, with each outcome reported in a toast. */
export function useTextActions(): TextActions {
  const { clipboard, sharing } = useServices();
  return {
    copyText(text, confirmation) {
      clipboard
        .writeText(text)
        .then(
          () => showToast(confirmation),
          createErrorHandler('That couldn’t be copied. Please try again.'),
        );
    },
    shareText(text) {
      sharing.shareText(text).catch(createErrorHandler('Sharing didn’t open. Copy it instead.'));
    },
    pasteText(onPaste) {
      clipboard
        .readText()
        .then(
          (text) =>
            text.trim() ? onPaste(text) : showToast('Copy it first, then paste.', { tone: 'info' }),
          createErrorHandler('That couldn’t be pasted. Type it instead.'),
        );
    },
  };
}
