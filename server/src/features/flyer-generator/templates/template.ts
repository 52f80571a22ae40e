import type { CSSProperties } from 'satori/jsx';
import type { DisplayFont } from '../rendering/fonts';

/** Every template leaves this square free. */
export const QR_CODE_AREA = { left: 664, top: 996, size: 112 };

export interface BlockStyle {
  displayFont: DisplayFont;
  titleColor: string;
  textColor: string;
  accentColor: string;
  onAccentColor: string;
  alignment: 'left' | 'center';
  /** Added to the style of the group's name. */
  groupNameStyle?: CSSProperties;
}

interface BlockArea {
  top: number;
  height: number;
}

export interface FlyerTemplate {
  style: BlockStyle;
  /** The distance of the text from the page's left and right edges. */
  margin: number;
  areas: Record<'groupName' | 'title' | 'schedule' | 'pieces', BlockArea>;
  /** Returns the SVG elements behind the text. */
  drawArtwork(): string;
  /** Like drawArtwork, for a flyer with a background image. The text must stay legible on any image. */
  drawBackground(imageUrl: string): string;
}
