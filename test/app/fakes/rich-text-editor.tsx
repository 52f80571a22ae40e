import type { EditorViewProps } from '@wind-band/app/src/ports/rich-text-editor';
import { buildRichText, getPlainText } from '@wind-band/contract/rich-text';
import { TextInput } from 'react-native';

/** A plain text input, in which each line is a paragraph. */
function EditorView({ label, initialContent, onChange }: EditorViewProps) {
  return (
    <TextInput
      aria-label={label}
      defaultValue={getPlainText(initialContent)}
      onChangeText={(text) => onChange(buildRichText(text))}
    />
  );
}

export function createFakeRichTextEditor() {
  return { EditorView };
}
