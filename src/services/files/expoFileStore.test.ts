import { createExpoFileStore } from './expoFileStore';

const mockCalls = [];

jest.mock('expo-file-system', () => ({
  File: class {
    exists = false;
    parentDirectory = { create: (options) => mockCalls.push(['createDirectory', options]) };
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = (options) => mockCalls.push(['create', options]);
    write = (bytes) => mockCalls.push(['write', bytes]);
    delete = () => mockCalls.push(['delete']);
    move = async ({ uri }, options) => mockCalls.push(['move', uri, options]);
  },
}));

const fileStore = createExpoFileStore(() => 'file:///documents');

beforeEach(() => (mockCalls.length = 0));

test('a move creates the parent directory first', async () => {
  await fileStore.moveFromUri('file:///cache/take.m4a', 'media/a.m4a');
  expect(mockCalls).toEqual([
    ['createDirectory', { intermediates: true, idempotent: true }],
    ['move', 'file:///documents/media/a.m4a', { overwrite: true }],
  ]);
});

test('a file is never moved onto itself', async () => {
  await fileStore.moveFromUri('file:///documents/media/a.m4a', 'media/a.m4a');
  expect(mockCalls).toEqual([]);
});

test('a write creates the file and its directories first', async () => {
  await fileStore.writeBytes('media/a.jpg', Uint8Array.of(1));
  expect(mockCalls).toEqual([
    ['create', { intermediates: true, overwrite: true }],
    ['write', Uint8Array.of(1)],
  ]);
});

test('deleting a missing file makes no native call', async () => {
  await fileStore.deleteFile('media/a.jpg');
  expect(mockCalls).toEqual([]);
});
