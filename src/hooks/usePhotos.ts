import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FileStore } from '@/services/files/FileStore';
import { getMediaUri, storeMediaFile } from '@/storage/mediaFiles';

import { useJournalQuery } from './journalQueries';
import { useApplication, useServices } from './useApplication';

const STORE_PHOTO_KEY = ['storePhoto'];
const PICKER_OWNER_KEY = 'photoPickerOwner';
const SOURCE_PHOTO_PATH = 'sourcePhoto';

/** The data is null while the file is not on this device. */
export function usePhotoUri(mediaId: string): UseQueryResult<string | null> {
  return useJournalQuery(['photoUri', mediaId], (journal) =>
    getMediaUri(journal, { mediaId, kind: 'photo' }),
  );
}

/** Resolves to the source photo's URI, or to null when there is none. */
export type PhotoSource = () => Promise<string | null>;

/** The full-size temporary copy can hold a location, and would outlive a deleted word. */
async function deleteSourcePhoto(cache: FileStore, uri: string): Promise<void> {
  await cache.moveFromUri(uri, SOURCE_PHOTO_PATH);
  await cache.deleteFile(SOURCE_PHOTO_PATH);
}

/** Encodes the source's photo into the journal, and passes its media id to `onStored`. */
export function useStorePhoto(
  onStored: (mediaId: string) => void,
): UseMutationResult<void, Error, PhotoSource> {
  const { journal, services } = useApplication();
  return useMutation({
    mutationKey: STORE_PHOTO_KEY,
    async mutationFn(getSourceUri) {
      const sourceUri = await getSourceUri();
      if (sourceUri === null) return;
      const encodedUri = await services.photoEncoder.encodePhoto(sourceUri);
      onStored(await storeMediaFile(journal, encodedUri, 'photo'));
      await deleteSourcePhoto(services.cache, sourceUri).catch((error: unknown) =>
        console.warn('deleteSourcePhoto failed', error),
      );
    },
  });
}

/** A form must not be saved while this is true, or it would miss its photo. */
export function useIsStoringPhoto(): boolean {
  return useIsMutating({ mutationKey: STORE_PHOTO_KEY }) > 0;
}

interface LibrarySources {
  pickPhoto: PhotoSource;
  recoverPhoto: PhotoSource;
}

/** `owner` identifies the form, so that a photo that outlives it returns to no other form. */
export function useLibrarySources(owner: string): LibrarySources {
  const { photoLibrary, keyValueStore } = useServices();
  return {
    async pickPhoto() {
      await keyValueStore.setItem(PICKER_OWNER_KEY, owner);
      return photoLibrary.pickPhoto();
    },
    recoverPhoto: async () =>
      (await keyValueStore.getItem(PICKER_OWNER_KEY)) === owner
        ? photoLibrary.takePendingPhoto()
        : null,
  };
}
