import type { ComponentType, Ref } from 'react';

/** `undetermined` means that a request would show the system prompt. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export type CameraFacing = 'back' | 'front';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary, full-size file. Call it only after `onReady`. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** Each change is followed by `onReady` or `onError`. */
  facing: CameraFacing;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Returns whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The live preview. It fills its parent and requires the permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
