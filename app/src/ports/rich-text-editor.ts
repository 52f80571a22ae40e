import type { RichText } from '@wind-band/contract/rich-text';
import type { ComponentType, ReactNode } from 'react';

export type TextFormat = 'heading' | 'bold' | 'italic' | 'underline' | 'bulletList' | 'orderedList' | 'blockquote';

/** The state of the selection, and the commands that apply to it. */
export interface EditorControls {
  formats: Record<TextFormat, { isActive: boolean; toggle: () => void }>;
  /** The address of the link at the selection. */
  linkUrl: string | undefined;
  hasSelectedText: boolean;
  /** An empty `url` removes the link. */
  setLink: (url: string) => void;
  canUndo: boolean;
  undo: () => void;
}

export interface EditorViewProps {
  /** Read by screen readers. */
  label: string;
  /** Read once, on mounting. */
  initialContent: RichText;
  onChange: (content: RichText) => void;
  renderToolbar: (controls: EditorControls) => ReactNode;
}

export interface RichTextEditor {
  /** Fills its parent with the editable text, above the toolbar. */
  EditorView: ComponentType<EditorViewProps>;
}
