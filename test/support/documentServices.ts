import type { Clock } from '@/services/clock/Clock';
import type { DocumentPicker, PickedDocument } from '@/services/documentPicker/DocumentPicker';
import type { Printer } from '@/services/printer/Printer';
import type { SharedFile, Sharing } from '@/services/sharing/Sharing';

import type { MemoryDisk } from './memoryFileStore';

interface DeviceStorage {
  disk: MemoryDisk;
  clock: Clock;
}

export interface TestSharing extends Sharing {
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
  sharedTexts: string[];
}

export function createTestSharing({ disk }: DeviceStorage): TestSharing {
  const sharing: TestSharing = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(file) {
      const bytes = disk.get(file.uri)?.bytes;
      if (!bytes) throw new Error(`File ${file.uri} does not exist`);
      sharing.sharedFiles.push({ ...file, bytes });
    },
    shareText: async (message) => void sharing.sharedTexts.push(message),
  };
  return sharing;
}

export interface TestDocumentPicker extends DocumentPicker {
  /** Sets the file that the next call returns. Without one, the user cancels. */
  setNextDocument(name: string, content: Uint8Array | string): void;
}

export function createTestDocumentPicker({ disk, clock }: DeviceStorage): TestDocumentPicker {
  let nextDocument: PickedDocument | null = null;
  return {
    setNextDocument(name, content) {
      nextDocument = { uri: `file:///cache/DocumentPicker/${name}`, name };
      const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
      disk.set(nextDocument.uri, { bytes, modifiedAt: clock.getTime() });
    },
    async pickDocument() {
      const document = nextDocument;
      nextDocument = null;
      return document;
    },
  };
}

/** The file that it renders holds the HTML. */
export function createTestPrinter({ disk, clock }: DeviceStorage): Printer {
  return {
    async renderPdf(html) {
      const uri = 'file:///cache/Print/document.pdf';
      disk.set(uri, { bytes: new Uint8Array(Buffer.from(html)), modifiedAt: clock.getTime() });
      return uri;
    },
  };
}
