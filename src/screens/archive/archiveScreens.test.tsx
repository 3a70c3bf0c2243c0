import { readFileSync } from 'node:fs';

import { act, screen, waitFor } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

import { listProfiles } from '@/storage/profileQueries';

import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { addTestProfile, addTestRecording, addTestWord } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton, pressControl } from '../../../test/support/screenTests';
import { seedServices } from '../../../test/support/seededDevices';

const ARCHIVE = new Uint8Array(readFileSync('test/fixtures/archives/format-1.zip'));

async function seedFamily() {
  const { services, journal, seeded } = await seedServices(async (journal) => {
    const profileId = await addTestProfile(journal);
    const audio = await addTestRecording(journal);
    return { profileId, wordId: await addTestWord(journal, profileId, { audio }) };
  });
  services.clock.advance(1);
  await addTestProfile(journal, { name: 'Otto' });
  return { services, journal, ...seeded };
}

/** Blocks each read of a whole file from `store` until the returned function is called. */
function pauseReads(store: TestServices['cache']) {
  const { readBytes } = store;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  store.readBytes = (path) => resumed.then(() => readBytes(path));
  return () => act(async () => resume());
}

const getSharedNames = (services: TestServices) =>
  services.sharing.sharedFiles.map(({ name }) => name);

describe('export', () => {
  test('Settings shares the chosen child’s archive', async () => {
    const { services } = await seedFamily();
    renderApp({ services, initialUrl: '/settings' });
    await pressButton('Export and import');
    await pressControl('radio', /^Otto/);
    await pressButton(/^Export an archive/);
    await pressButton('Save or share');

    await waitFor(() => expect(getSharedNames(services)).toEqual(['Otto’s words 2027-01-11.zip']));
    const files = unzipSync(services.sharing.sharedFiles[0]!.bytes);
    expect(strFromU8(files['manifest.json']!)).toContain('Otto');
  });

  test('the dictionary goes to the share sheet as a PDF', async () => {
    const { services } = await seedFamily();
    renderApp({ services, initialUrl: '/settings/export' });
    await pressButton(/^Print a dictionary/);
    await pressButton('Print or share');

    await waitFor(() => expect(getSharedNames(services)).toEqual(['Mila’s dictionary.pdf']));
  });

  test('a missing recording is reported beside the archive', async () => {
    const { services, profileId } = await seedFamily();
    await services.documents.deleteDirectory('media');
    renderApp({ services, initialUrl: `/profiles/${profileId}/archive` });

    expect(await screen.findByText('1 recording or photo is missing')).toBeOnTheScreen();
  });

  test('a full disk is explained, and the export can be tried again', async () => {
    const { services, profileId } = await seedFamily();
    jest.spyOn(services.cache, 'openForWriting').mockRejectedValueOnce(new Error('ENOSPC'));
    renderApp({ services, initialUrl: `/profiles/${profileId}/archive` });
    await screen.findByText(/out of space/);
    await pressButton('Try again');

    expect(await screen.findByText('Mila’s archive is ready')).toBeOnTheScreen();
  });

  test('Cancel stops the export and deletes its files', async () => {
    const { services } = await seedFamily();
    const resumeReads = pauseReads(services.documents);
    const deleteDirectory = jest.spyOn(services.cache, 'deleteDirectory');
    renderApp({ services, initialUrl: '/settings/export' });
    await pressButton(/^Export an archive/);
    await pressButton('Cancel');
    deleteDirectory.mockClear();
    await resumeReads();

    await waitFor(() => expect(deleteDirectory).toHaveBeenCalled());
    expect(await services.cache.getDirectoryByteCount('transfers')).toBe(0);
  });

  test('a word’s only recording is shared with one press', async () => {
    const { services, wordId } = await seedFamily();
    renderApp({ services, initialUrl: `/words/${wordId}` });
    await pressButton('Share recording');

    await waitFor(() =>
      expect(getSharedNames(services)).toEqual(['Mila says pasketti (spaghetti) 2026-12-01.m4a']),
    );
  });
});

describe('import', () => {
  function renderRestore(content: Uint8Array) {
    const services = createTestServices();
    services.documentPicker.setNextDocument('Mila.zip', content);
    return renderApp({ services, initialUrl: '/restore' });
  }

  test('a backup restores from the first launch and opens the words', async () => {
    const { services } = renderApp();
    services.documentPicker.setNextDocument('Mila.zip', ARCHIVE);
    await pressButton('Restore a backup');
    await pressButton(/^Choose an archive/);
    await screen.findByText(/Added 2 words/);
    await pressButton('See the words');

    expect(await screen.findByText('бака')).toBeOnTheScreen();
  });

  test('a second import says that nothing is new', async () => {
    const { services } = renderRestore(ARCHIVE);
    await pressButton(/^Choose an archive/);
    await screen.findByText('Mila’s words are here');
    services.documentPicker.setNextDocument('Mila.zip', ARCHIVE);
    await pressButton('Import another archive');

    expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  });

  test('a truncated archive is refused with the cause and the next step', async () => {
    renderRestore(ARCHIVE.slice(0, 5000));
    await pressButton(/^Choose an archive/);

    expect(await screen.findByText('This archive is incomplete')).toBeOnTheScreen();
    expect(screen.getByText(/Download or copy it again/)).toBeOnTheScreen();
  });

  test('Cancel returns to the start and stores nothing', async () => {
    const { services, getApplication } = renderRestore(ARCHIVE);
    const resumeReads = pauseReads(services.cache);
    await pressButton(/^Choose an archive/);
    await pressButton('Cancel');
    await resumeReads();

    expect(await screen.findByRole('button', { name: /^Choose an archive/ })).toBeOnTheScreen();
    expect(await listProfiles(getApplication().journal)).toEqual([]);
  });
});
