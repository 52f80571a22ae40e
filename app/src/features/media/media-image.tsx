import { Image, type ImageProps } from 'expo-image';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { sessionAtom } from '../../api/state';
import { useServices } from '../../services-context';
import type { FormImage } from './form-image';

export interface ImageReference {
  image: FormImage;
  /** Set this if the image may be unpublished. It is then requested with the token and never cached on disk. */
  isPrivate?: boolean;
}

interface MediaImageProps extends ImageReference, Pick<ImageProps, 'style' | 'contentFit' | 'allowDownscaling'> {
  variant: 'full' | 'thumbnail';
}

/** Draws a stored image or a draft file. The enclosing control carries the accessibility label. */
export function MediaImage({ image, isPrivate = false, variant, ...props }: MediaImageProps): ReactNode {
  const { images, serverUrl } = useServices();
  const session = useAtomValue(sessionAtom);
  if ('fileKey' in image) {
    return <Image {...props} source={{ uri: images.getDraftFileUri(image.fileKey) }} cachePolicy="none" />;
  }

  const uri = serverUrl + (variant === 'full' ? image.url : image.thumbnailUrl);
  const headers = isPrivate && session !== null ? { authorization: `Bearer ${session.token}` } : undefined;
  return (
    <Image {...props} source={{ uri, headers }} recyclingKey={uri} cachePolicy={isPrivate ? 'memory' : 'memory-disk'} />
  );
}
