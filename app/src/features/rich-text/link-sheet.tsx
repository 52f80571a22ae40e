import { TypedLinkUrl } from '@wind-band/contract/rich-text';
import { type } from '@wind-band/contract/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

const LinkInput = type({ url: TypedLinkUrl });

interface LinkSheetProps {
  url: string | undefined;
  /** An empty `url` removes the link. */
  onChange: (url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ url, onChange, onClose }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('richText');
  const form = useSchemaForm(LinkInput, { url: url ?? '' });

  function applyLink(newUrl: string): void {
    onClose();
    onChange(newUrl);
  }

  return (
    <FormSheet
      title={t('link')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('setLink')} onPress={form.handleSubmit((input) => applyLink(input.url))} />}
    >
      <TextField
        control={form.control}
        name="url"
        label={t('linkUrl')}
        hint={t('linkUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {url !== undefined && <Button variant="destructive" label={t('removeLink')} onPress={() => applyLink('')} />}
    </FormSheet>
  );
}
