import { useEffect, useImperativeHandle } from 'react';

import type { CameraPermission, ViewfinderProps } from '@/services/camera/Camera';

import type { MemoryDisk } from './memoryFileStore';

/** A photo's bytes are a text that says where it came from: `camera:back`, `jpeg(library)`. */
export function createTestPhotoServices(disk: MemoryDisk) {
  let fileCount = 0;
  function writePhoto(content: string) {
    const uri = `file:///cache/photo-${(fileCount += 1)}`;
    disk.set(uri, { bytes: Buffer.from(content), modifiedAt: 0 });
    return uri;
  }

  function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => writePhoto(`camera:${facing}`) }));
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [facing, onReady, onError]);
    return null;
  }

  const camera = {
    permission: 'undetermined' as CameraPermission,
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted' as CameraPermission,
    isAvailable: true,
    getPermission: async (): Promise<CameraPermission> => camera.permission,
    async requestPermission(): Promise<boolean> {
      if (camera.permission === 'undetermined') camera.permission = camera.promptAnswer;
      return camera.permission === 'granted';
    },
    Viewfinder,
  };

  const photoLibrary = {
    hasPendingPhoto: false,
    pickPhoto: async (): Promise<string | null> => writePhoto('library'),
    async takePendingPhoto(): Promise<string | null> {
      if (!photoLibrary.hasPendingPhoto) return null;
      photoLibrary.hasPendingPhoto = false;
      return writePhoto('pending');
    },
  };

  const photoEncoder = {
    encodePhoto: async (sourceUri: string) => writePhoto(`jpeg(${disk.get(sourceUri)!.bytes})`),
  };

  return { camera, photoLibrary, photoEncoder };
}
