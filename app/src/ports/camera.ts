import type { ComponentType, Ref } from 'react';
import type { Photo } from './images';
import type { PermissionStatus } from './push';

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** `takePhoto` fails before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system's camera, which needs the permission. Resolves with no photo if the user cancels. */
  openSystemCamera(): Promise<Photo[]>;
  /** The live image of the back camera, filling its parent. The camera is on while this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
