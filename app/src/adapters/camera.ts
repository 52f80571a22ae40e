import type { Camera } from '../ports/camera';

export function createNativeCamera(): Camera {
  return {};
}
