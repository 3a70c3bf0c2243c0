import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/support/renderApp';
import { findHeading, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { enterWord, listStoredWords, readStoredPhoto } from '../../../test/support/wordScreens';

async function createDevice() {
  const { services, journal, profileId, openRoute } = await createDeviceWithChild();
  return {
    services,
    openForm: () => openRoute('/words/new'),
    /** Saves the word and returns the content of its photo. */
    async saveWord() {
      await enterWord('nana', 'banana');
      await pressButton('Save');
      await screen.findByText('Word saved');
      const [word] = await listStoredWords(journal, profileId);
      return readStoredPhoto(journal, word?.photoMediaId);
    },
  };
}

const findPhoto = () => screen.findByRole('img', { name: 'Photo' });
const getCameraButton = () => screen.getByRole('button', { name: 'Take photo' });

test('a retaken photo from the front camera is the one that is encoded and stored', async () => {
  const { openForm, saveWord } = await createDevice();
  openForm();
  for (const name of [
    'Take photo',
    'Shutter',
    'Retake',
    'Switch to front camera',
    'Shutter',
    'Use photo',
  ]) {
    await pressButton(name);
  }
  await findPhoto();

  expect(await saveWord()).toBe('jpeg(camera:front)');
});

test('a removed photo is not saved', async () => {
  const { openForm, saveWord } = await createDevice();
  openForm();
  await pressButton('Choose photo');
  await pressButton('Remove photo');

  expect(await saveWord()).toBeNull();
});

test('a refused camera is disabled with an explanation, and the library still works', async () => {
  const { services, openForm, saveWord } = await createDevice();
  services.camera.promptAnswer = 'denied';
  openForm();
  await pressButton('Take photo');

  expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  expect(getCameraButton()).toBeDisabled();
  await pressButton('Choose photo');
  await findPhoto();
  expect(await saveWord()).toBe('jpeg(library)');
});

test('allowing the camera in the system settings enables it on return', async () => {
  const { services, openForm } = await createDevice();
  services.camera.permission = 'denied';
  const openSettings = jest.spyOn(services.device, 'openSettings');
  openForm();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();

  act(() => services.appLifecycle.setState('background'));
  services.camera.permission = 'granted';
  act(() => services.appLifecycle.setState('active'));
  await waitFor(() => expect(getCameraButton()).toBeEnabled());
});

test('a camera that does not start says so and disables the shutter', async () => {
  const { services, openForm } = await createDevice();
  services.camera.isAvailable = false;
  openForm();
  await pressButton('Take photo');

  expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('on a full disk the captured photo stays open and can be used later', async () => {
  const { services, openForm, saveWord } = await createDevice();
  jest.spyOn(services.documents, 'moveFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
  openForm();
  for (const name of ['Take photo', 'Shutter', 'Use photo']) await pressButton(name);
  expect(await screen.findByRole('alert', { name: /out of space/ })).toBeOnTheScreen();

  await pressButton('Use photo');
  await findPhoto();
  expect(await saveWord()).toBe('jpeg(camera:back)');
});

test('an unreadable library photo shows an error', async () => {
  const { services, openForm } = await createDevice();
  jest.spyOn(services.photoEncoder, 'encodePhoto').mockRejectedValue(new Error('Decode failure'));
  openForm();
  await pressButton('Choose photo');

  expect(await screen.findByRole('alert', { name: /couldn’t be opened/ })).toBeOnTheScreen();
});

describe('while the library is open', () => {
  async function openLibrary() {
    const device = await createDevice();
    jest.spyOn(device.services.photoLibrary, 'pickPhoto').mockReturnValue(new Promise(() => {}));
    const { router } = device.openForm();
    await pressButton('Choose photo');
    await screen.findByRole('button', { name: 'Choose photo', busy: true });
    const destroyActivity = () => {
      router.unmount();
      device.services.photoLibrary.hasPendingPhoto = true;
    };
    return { ...device, destroyActivity };
  }

  test('Save is disabled', async () => {
    await openLibrary();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
  });

  test('a photo picked after the activity was destroyed returns to its form', async () => {
    const { destroyActivity, openForm, saveWord } = await openLibrary();
    destroyActivity();
    openForm();
    await findPhoto();

    expect(await saveWord()).toBe('jpeg(pending)');
  });

  test('such a photo is not given to another form', async () => {
    const { destroyActivity, services } = await openLibrary();
    destroyActivity();
    renderApp({ services, initialUrl: '/profiles/new' });
    await screen.findByRole('button', { name: 'Choose photo', disabled: false });

    expect(services.photoLibrary.hasPendingPhoto).toBe(true);
  });
});

test('the unprocessed copy of a chosen photo is deleted', async () => {
  const { services, openForm } = await createDevice();
  openForm();

  await pressButton('Choose photo');
  await findPhoto();

  await waitFor(() =>
    expect([...services.disk.keys()]).toEqual([expect.stringContaining('/documents/media/')]),
  );
});

test('a link that covers the form closes the camera', async () => {
  const { openForm } = await createDevice();
  openForm();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Shutter' });

  act(() => router.push('/join'));

  await findHeading('Join a family journal');
  expect(screen.queryByLabelText('Shutter', { includeHiddenElements: true })).toBeNull();
});
