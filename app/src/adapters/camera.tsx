import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { launchCameraAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../ports/camera';

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      if (cameraRef.current === null) throw new Error('takePhoto was called while CameraView is not mounted');
      return cameraRef.current.takePictureAsync({ quality: 0.95 });
    },
  }));

  return <CameraView ref={cameraRef} onCameraReady={onReady} onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export function createNativeCamera(): Camera {
  return {
    getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    openSystemCamera: async () => (await launchCameraAsync({ mediaTypes: 'images', quality: 0.95 })).assets ?? [],
    Viewfinder,
  };
}
