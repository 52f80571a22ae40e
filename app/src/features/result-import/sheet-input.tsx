import { useMutation } from '@tanstack/react-query';
import { MAX_SHEET_FILE_BYTES, MAX_SHEET_ROW_COUNT, SHEET_TEXT_PATH } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../api/errors';
import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useIsEditor } from '../account/hooks';

const UPLOAD_TIMEOUT_MS = 120_000;

interface SheetInputProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  /** Called after the clipboard or a file has filled the field. */
  onLoad: (text: string) => unknown;
}

/** The text of a sheet: from the clipboard, typed, or, for an editor, from a file. */
export function SheetInput<Values extends FieldValues>({ control, name, onLoad }: SheetInputProps<Values>): ReactNode {
  const { t } = useTranslation('resultImport');
  const { formatError } = useFormatters();
  const { documentInput, sendRequest } = useServices();
  const isEditor = useIsEditor();
  const { field } = useController({ control, name });

  async function readFileText(): Promise<string | null> {
    const file = await documentInput.pickDocument();
    if (file === null) return null;
    if (file.byteCount > MAX_SHEET_FILE_BYTES) {
      throw new RequestError('SHEET_TOO_LARGE', `byteCount=${file.byteCount} exceeds ${MAX_SHEET_FILE_BYTES}`);
    }
    const headers = { 'content-type': 'application/octet-stream' };
    return sendRequest(SHEET_TEXT_PATH, {
      method: 'POST',
      headers,
      body: await file.readBytes(),
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  const loadText = useMutation({
    mutationFn: (source: 'clipboard' | 'file') =>
      source === 'file' ? readFileText() : documentInput.readClipboardText(),
    meta: { hasInlineError: true, invalidates: 'none' },
    onSuccess(text) {
      if (!text?.trim()) return;
      field.onChange(text);
      onLoad(text);
    },
  });

  return (
    <>
      <Column gap="sm">
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('paste')}
          onPress={() => loadText.mutate('clipboard')}
        />
        {isEditor && (
          <Button
            variant="secondary"
            icon="document-outline"
            label={t('chooseFile')}
            isPending={loadText.isPending && loadText.variables === 'file'}
            onPress={() => loadText.mutate('file')}
          />
        )}
        {loadText.data?.trim() === '' && <Notice message={t('clipboardEmpty')} />}
        {loadText.isError && <Notice tone="danger" message={formatError(loadText.error)} />}
      </Column>
      <TextField
        control={control}
        name={name}
        label={t('text')}
        hint={t('textHint', { limit: MAX_SHEET_ROW_COUNT })}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
