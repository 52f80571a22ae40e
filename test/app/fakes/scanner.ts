import type { QrCodeReaderProps } from '@wind-band/app/src/ports/scanner';
import { useLayoutEffect } from 'react';
import { waitUntil } from '../../server/wait-until';

const DETECTION_INTERVAL_MS = 500;
const EMPTY_VIEW_DURATION_MS = 10_000;

export function createFakeScanner() {
  let listener: QrCodeReaderProps['onDetect'] | undefined;
  let timeMs = 0;

  function QrCodeReader({ onDetect }: QrCodeReaderProps) {
    useLayoutEffect(() => {
      listener = onDetect;
      return () => {
        listener = undefined;
      };
    }, [onDetect]);
    return null;
  }

  /** Keeps a code in view for `durationMs` of simulated time. */
  function holdCode(text: string, durationMs: number) {
    const endTimeMs = timeMs + durationMs;
    for (; timeMs < endTimeMs; timeMs += DETECTION_INTERVAL_MS) listener({ text, timeMs });
  }

  return {
    QrCodeReader,
    playHaptic: jest.fn(),
    isCameraOn: () => listener !== undefined,
    holdCode,

    /** Waits for the camera, then shows it a code after a pause with nothing in view. */
    async presentCode(text: string) {
      await waitUntil(() => listener !== undefined);
      timeMs += EMPTY_VIEW_DURATION_MS;
      holdCode(text, 2 * DETECTION_INTERVAL_MS);
    },
  };
}
