import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from './Camera';

function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      // iOS emits onCameraReady once per view, so each facing gets its own.
      key={facing}
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  async getPermission() {
    const { granted, canAskAgain } = await CameraPermissions.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
