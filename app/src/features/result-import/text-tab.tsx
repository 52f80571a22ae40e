import { useMutation } from '@tanstack/react-query';
import { MAX_SHEET_TEXT_LENGTH, type PreparedImport } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../api/errors';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { toFormValues, type ImportFormValues } from './form-values';
import { restoreChosenGroups } from './row-edits';
import { SheetInput } from './sheet-input';

interface TextTabProps {
  competitionId: string | undefined;
  onRead: () => void;
}

export function TextTab({ competitionId, onRead }: TextTabProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const { api, generateId } = useServices();
  const confirmAction = useConfirm();
  const form = useFormContext<ImportFormValues>();

  const prepareImport = useMutation({
    mutationFn(text: string): Promise<PreparedImport> {
      if (text.length > MAX_SHEET_TEXT_LENGTH) {
        throw new RequestError('SHEET_TOO_LARGE', `text.length=${text.length} exceeds ${MAX_SHEET_TEXT_LENGTH}`);
      }
      return api.resultImport.prepare.call({ text, competitionId });
    },
    meta: { hasInlineError: true, invalidates: 'none' },
    onSuccess(preparedImport, text) {
      const rows = restoreChosenGroups(preparedImport.rows, form.getValues('rows'));
      form.reset(toFormValues({ ...preparedImport, rows }, { text, competitionId, generateId }), {
        keepDefaultValues: true,
      });
      onRead();
    },
  });

  async function readSheet(text: string): Promise<void> {
    const confirmation = {
      title: t('confirmReread'),
      message: t('confirmRereadMessage'),
      confirmLabel: t('read'),
      isDestructive: true,
    };
    if (form.getValues('rows').length === 0 || (await confirmAction(confirmation))) prepareImport.mutate(text);
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('read')}
          error={prepareImport.error}
          isPending={prepareImport.isPending}
          onPress={() => readSheet(form.getValues('text'))}
        />
      }
    >
      <Text>{t('introduction')}</Text>
      <SheetInput control={form.control} name="text" onLoad={readSheet} />
    </FormBody>
  );
}
