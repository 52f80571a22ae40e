import type { FlyerText } from '../rendering/flyer-text';
import type { Region } from '../rendering/layout';

/** Every template leaves this square free. */
export const QR_CODE_AREA = { left: 664, top: 996, size: 112 };

export interface FlyerTemplate {
  /** Returns the SVG elements behind the text. */
  drawArtwork(): string;
  /** Like drawArtwork, for a flyer with a background image. The text must stay legible on any image. */
  drawBackground(imageUrl: string): string;
  listRegions(text: FlyerText): Region[];
}
