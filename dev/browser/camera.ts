import type { Camera } from '@wind-band/app/src/ports/camera';

export function createBrowserCamera(): Camera {
  return {};
}
