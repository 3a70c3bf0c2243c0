import { createMemoryKeyValueStore } from '../../test/support/storageServices';
import { loadPreferences } from './preferences';

async function loadFromText(text) {
  const keyValueStore = createMemoryKeyValueStore();
  await keyValueStore.setItem('preferences', text);
  return (await loadPreferences(keyValueStore)).getState();
}

test('overlapping updates are both stored', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const preferences = await loadPreferences(keyValueStore);
  await Promise.all([
    preferences.update({ authorName: 'Mum' }),
    preferences.update({ appearance: 'dark' }),
  ]);
  expect((await loadPreferences(keyValueStore)).getState()).toMatchObject({
    authorName: 'Mum',
    appearance: 'dark',
  });
});

test('text that is not JSON gives the defaults', async () => {
  expect(await loadFromText('{"appear')).toMatchObject({ appearance: 'system' });
});

test('an invalid value resets only its own field', async () => {
  expect(await loadFromText('{"appearance":"dark","reminderTime":"25:99"}')).toMatchObject({
    appearance: 'dark',
    reminderTime: '19:00',
  });
});
