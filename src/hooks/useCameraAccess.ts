import { useState } from 'react';

import { useServices } from './useApplication';
import { usePermissionQuery } from './usePermissionQuery';

interface CameraAccess {
  isDenied: boolean;
  /** Resolves to whether the camera may be used. */
  requestAccess(): Promise<boolean>;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const { data: permission, refetch } = usePermissionQuery('camera', () => camera.getPermission());
  // After a first refusal Android still reports that it can ask.
  const [wasRefused, setWasRefused] = useState(false);

  return {
    isDenied: permission === 'denied' || (wasRefused && permission !== 'granted'),
    async requestAccess() {
      const isGranted = await camera.requestPermission();
      await refetch();
      setWasRefused(!isGranted);
      return isGranted;
    },
  };
}
