import type { Images } from '../ports/images';

export function createNativeImages(): Images {
  return {};
}
