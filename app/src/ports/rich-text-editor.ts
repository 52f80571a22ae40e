export type RichTextEditor = object;
