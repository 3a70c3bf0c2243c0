import type { Printer } from '@/services/printer/Printer';
import type { SharedFile, Sharing } from '@/services/sharing/Sharing';

const createHtmlUri = (content: BlobPart): string =>
  URL.createObjectURL(new Blob([content], { type: 'text/html' }));

/** A page cannot render a PDF, so the file holds the HTML, for the browser's own Print command. */
export const browserPrinter: Printer = { renderPdf: async (html) => createHtmlUri(html) };

function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

async function shareFile({ uri, type, name }: SharedFile): Promise<void> {
  if (type !== 'pdf') return downloadFile(uri, name);
  window.open(createHtmlUri(await (await fetch(uri)).blob()));
}

/** A shared file becomes a download, and shared text a download named message.txt. */
export const browserSharing: Sharing = {
  shareFile,
  shareText: async (message) =>
    downloadFile(URL.createObjectURL(new Blob([message], { type: 'text/plain' })), 'message.txt'),
};
