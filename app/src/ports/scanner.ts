import type { ComponentType } from 'react';

export interface Detection {
  text: string;
  /** When the code was in view, on a monotonic clock. */
  timeMs: number;
}

export interface QrCodeReaderProps {
  /** Called again and again while a code stays in view. */
  onDetect: (detection: Detection) => void;
}

export type HapticKind = 'success' | 'warning' | 'error';

export interface Scanner {
  /** Fills its parent and needs the camera permission. The camera and the screen stay on while it is mounted. */
  QrCodeReader: ComponentType<QrCodeReaderProps>;
  playHaptic(kind: HapticKind): void;
}
