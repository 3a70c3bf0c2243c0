import { describeError } from '@/components/describeError';
import { formatCount } from '@/domain/formatting';
import { ArchiveError, type ArchiveErrorCode } from '@/import-export/archive/ArchiveError';
import type { ArchiveImport } from '@/import-export/archive/importArchive';

interface Outcome {
  title: string;
  message: string;
}

const REFUSALS: Record<ArchiveErrorCode, Outcome> = {
  notZip: {
    title: 'That isn’t an archive',
    message: 'Choose the ZIP file that Lellow made. It’s named after your child.',
  },
  truncated: {
    title: 'This archive is incomplete',
    message: 'Its end is missing, as after an interrupted download. Download or copy it again.',
  },
  foreignZip: {
    title: 'This isn’t a Lellow archive',
    message: 'It’s a ZIP file without a journal in it. Choose the one that Lellow made.',
  },
  newerFormat: {
    title: 'This archive needs a newer Lellow',
    message: 'A later version of the app made it. Update Lellow, then try again.',
  },
  unsafePath: {
    title: 'This archive isn’t safe to open',
    message:
      'It points to files outside itself, which Lellow’s archives never do. Choose the original.',
  },
  tooLarge: {
    title: 'This archive is too big',
    message:
      'An archive holds up to 4 GB and 65,535 files. Choose the ones that Lellow made, one part at a time.',
  },
  unsupportedZip: {
    title: 'This ZIP can’t be opened',
    message:
      'It was zipped again with a password or unusual settings. Choose the original, or zip its folder again without them.',
  },
  multipleArchives: {
    title: 'This ZIP holds several archives',
    message: 'Choose the originals one at a time, or zip each folder on its own.',
  },
  damaged: {
    title: 'This archive is damaged',
    message: 'Some of its files are missing or have changed since it was made. Try another copy.',
  },
};

export function describeImportError(error: Error): Outcome {
  const { title, message } =
    error instanceof ArchiveError
      ? REFUSALS[error.code]
      : { title: 'The import didn’t finish', message: describeError(error, 'Please try again.') };
  return { title, message: `${message} Your journal is unchanged.` };
}

export function describeImportResult(result: ArchiveImport): Outcome {
  const { profileName, addedWordCount, updatedWordCount, addedDraftCount, addedFileCount } = result;
  const changes = [
    addedWordCount > 0 && `Added ${formatCount(addedWordCount, 'word')}.`,
    updatedWordCount > 0 && `Brought ${formatCount(updatedWordCount, 'word')} up to date.`,
    addedDraftCount > 0 && `Found ${formatCount(addedDraftCount, 'recording')} to name.`,
  ].filter(Boolean);
  if (changes.length === 0 && addedFileCount > 0) {
    changes.push(
      `Added ${formatCount(addedFileCount, 'recording or photo', 'recordings and photos')}.`,
    );
  }
  if (changes.length === 0 && result.isNewProfile) changes.push('The journal has no words yet.');
  return changes.length > 0
    ? { title: `${profileName}’s words are here`, message: changes.join('\n') }
    : {
        title: 'Nothing new to add',
        message: `${profileName}’s journal has everything in this archive.`,
      };
}
