import { SPACING, TITLE_FONT_FAMILY, type Colors } from '../../ui/theme';

/** Returns the stylesheet that makes the text in the editor look as RichTextView draws it. */
export function buildEditorCss(colors: Colors): string {
  return `
    .ProseMirror {
      box-sizing: border-box; min-height: 100%; padding: ${SPACING.xs}px ${SPACING.lg}px; outline: none;
      color: ${colors.text}; font: 16px system-ui, sans-serif;
      /* Only iOS knows this font, which follows the phone's text size. */
      font: -apple-system-body; line-height: 1.75;
    }
    .ProseMirror p { margin: ${SPACING.md}px 0; }
    .ProseMirror li p { margin: ${SPACING.xs}px 0; }
    .ProseMirror ul, .ProseMirror ol { padding-left: ${SPACING.xl}px; }
    .ProseMirror h2 { font: 600 1.125em/1.5 '${TITLE_FONT_FAMILY}', serif; }
    .ProseMirror h3 { font: 600 1em/1.5 '${TITLE_FONT_FAMILY}', serif; }
    .ProseMirror a { color: ${colors.accent}; }
    .ProseMirror blockquote { margin: 0; padding-left: ${SPACING.md}px; border-left: 2px solid ${colors.accent}; }
    .ProseMirror .highlight-background { background-color: ${colors.pressed}; }
  `;
}
