import {
  findExceededLimit,
  getPlainText,
  MAX_RICH_TEXT_LENGTH,
  MAX_RICH_TEXT_LINK_COUNT,
  type RichText,
} from '@wind-band/contract/rich-text';
import type { TFunction } from 'i18next';
import { Suspense, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services-context';
import { FieldFrame, useInputBoxStyle, type FieldProps } from '../../ui/form/field';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { EditorToolbar } from './editor-toolbar';
import { removeUnsupportedLinks } from './remove-unsupported-links';

const PREVIEW_LINE_COUNT = 6;

function describeInvalidDocument(document: RichText, t: TFunction<['richText', 'common']>): string {
  switch (findExceededLimit(document)) {
    case null:
      return getPlainText(document).trim() === '' ? t('common:validation.required') : t('common:validation.invalid');
    case 'length':
      return t('common:validation.maxLength', { limit: MAX_RICH_TEXT_LENGTH });
    case 'linkCount':
      return t('tooManyLinks', { limit: MAX_RICH_TEXT_LINK_COUNT });
    case 'depth':
      return t('tooDeep');
    default:
      return t('tooComplex');
  }
}

/** Shows the start of the text and opens the editor in a sheet, where it has all the room above the keyboard. */
export function RichTextField<Values extends FieldValues>({ control, name, ...frame }: FieldProps<Values>): ReactNode {
  const { t } = useTranslation(['richText', 'common']);
  const { EditorView } = useServices().richTextEditor;
  const { field, fieldState } = useController({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const document: RichText = field.value;
  const text = getPlainText(document).trim();
  const errorMessage = fieldState.error && describeInvalidDocument(document, t);
  const boxStyle = useInputBoxStyle(errorMessage);

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <FieldFrame {...frame} errorMessage={errorMessage}>
      <Touchable aria-label={frame.label} aria-valuetext={text} onPress={openEditor} style={[boxStyle, styles.preview]}>
        <Text color={text === '' ? 'textSecondary' : 'text'} numberOfLines={PREVIEW_LINE_COUNT}>
          {text === '' ? t('write') : text}
        </Text>
      </Touchable>
      {isEditing && (
        <Sheet title={frame.label} height="full" closeLabel={t('common:done')} onClose={() => setIsEditing(false)}>
          <Suspense fallback={<Skeleton />}>
            <EditorView
              label={frame.label}
              initialContent={document}
              onChange={(content) => field.onChange(removeUnsupportedLinks(content))}
              renderToolbar={(controls) => <EditorToolbar controls={controls} />}
            />
          </Suspense>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 120, justifyContent: 'flex-start' },
});
