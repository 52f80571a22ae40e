import type { Images } from '@wind-band/app/src/ports/images';

export function createBrowserImages(): Images {
  return {};
}
