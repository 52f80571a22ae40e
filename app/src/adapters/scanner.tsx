import { CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCodeReaderProps, Scanner } from '../ports/scanner';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

function QrCodeReader({ onDetect }: QrCodeReaderProps): ReactNode {
  useKeepAwake();
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onDetect({ text: data, timeMs: performance.now() })}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeScanner(): Scanner {
  return { QrCodeReader, playHaptic: (kind) => void notificationAsync(FEEDBACK_TYPES[kind]) };
}
