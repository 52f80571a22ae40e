import type { ReactNode } from 'react';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { MediaImage, type ImageReference } from './media-image';

interface ThumbnailProps extends ImageReference {
  width?: number;
  height?: number;
}

/** A small, decorative image, cropped to fill its box. */
export function Thumbnail({ width = 64, height = width, ...reference }: ThumbnailProps): ReactNode {
  const style = { width, height, borderRadius: CORNER_RADIUS, backgroundColor: useColors().pressed };
  return <MediaImage {...reference} variant="thumbnail" style={style} />;
}
