import type { ViewfinderProps } from '@wind-band/app/src/ports/camera';
import { useEffect, useImperativeHandle } from 'react';
import { buildPhoto } from './images';

export function createFakeCamera() {
  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => buildPhoto() }));
    useEffect(() => {
      camera.isOn = true;
      onReady();
      return () => {
        camera.isOn = false;
      };
    }, [onReady]);
    return null;
  }

  const camera = {
    permission: 'undetermined',
    /** What the user answers to the permission prompt, which only an undetermined permission shows. */
    promptAnswer: 'granted',
    /** True while the viewfinder is mounted. */
    isOn: false,

    getPermission: async () => camera.permission,
    requestPermission: jest.fn(async () => {
      if (camera.permission === 'undetermined') camera.permission = camera.promptAnswer;
      return camera.permission;
    }),
    openSystemCamera: jest.fn(async () => [await buildPhoto()]),
    Viewfinder,
  };
  return camera;
}
