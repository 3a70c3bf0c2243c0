import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import type { ViewfinderHandle } from './Camera';
import { expoCamera } from './expoCamera';

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  function CameraView({ ref, facing, onCameraReady }: Record<string, () => void>) {
    const [initialFacing] = useState(() => facing);
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: initialFacing }) }));
    useEffect(() => void onCameraReady?.(), [onCameraReady]);
    return null;
  }
  return {
    CameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the response %j reads as %s without a prompt', async (response, expectedPermission) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await expoCamera.getPermission()).toBe(expectedPermission);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('flipping reports readiness again and captures from the new view', async () => {
  const props = { ref: createRef<ViewfinderHandle>(), onReady: jest.fn(), onError: jest.fn() };
  const { rerender } = render(<expoCamera.Viewfinder {...props} facing="back" />);

  rerender(<expoCamera.Viewfinder {...props} facing="front" />);

  expect(props.onReady).toHaveBeenCalledTimes(2);
  expect(await props.ref.current?.capturePhoto()).toBe('front');
});
