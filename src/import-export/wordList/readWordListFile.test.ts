import { createTestStorageServices } from '../../../test/support/storageServices';
import { MAX_LIST_BYTE_COUNT } from './limits';
import { readWordListFile } from './readWordListFile';

async function pickFile(name: string, bytes: Uint8Array) {
  const { cache, disk } = createTestStorageServices();
  await cache.writeBytes('picked', bytes);
  const file = { name, uri: await cache.getUri('picked') };
  return { disk, readFile: () => readWordListFile(cache, file) };
}

test('returns the text without its byte-order mark and leaves no copy', async () => {
  const { disk, readFile } = await pickFile('words.csv', Buffer.from('\ufeffcafé'));
  expect(await readFile()).toBe('café');
  expect(disk.size).toBe(0);
});

test.each([
  ['Words.XLSX', 'workbook', Buffer.from('PK')],
  ['words.numbers', 'workbook', Buffer.from('PK')],
  ['windows.csv', 'notUtf8', Buffer.from('café', 'latin1')],
  ['unicode.txt', 'notUtf8', Buffer.from('\ufeffcafé', 'utf16le')],
  ['large.csv', 'tooLarge', new Uint8Array(MAX_LIST_BYTE_COUNT + 1)],
])('refuses %s as %s and leaves no copy', async (name, code, bytes) => {
  const { disk, readFile } = await pickFile(name, bytes);
  await expect(readFile()).rejects.toMatchObject({ code });
  expect(disk.size).toBe(0);
});
