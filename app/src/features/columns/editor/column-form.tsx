import { useMutation } from '@tanstack/react-query';
import { PLANS } from '@wind-band/contract/account';
import { ColumnFields, type Column, type ColumnSaveInput } from '@wind-band/contract/columns';
import { buildRichText } from '@wind-band/contract/rich-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { EditConflictActions } from '../../../ui/form/edit-conflict-actions';
import { FormBody } from '../../../ui/form/form-screen';
import { TextField } from '../../../ui/form/text-field';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { useConfirm } from '../../../ui/use-confirm';
import { DeletePostButton } from '../../articles/delete-post-button';
import { PublishButtons } from '../../articles/publish-buttons';
import { RichTextField } from '../../rich-text/rich-text-field';

function toFormValues({ id, revision, title, minPlan, body }: Column): ColumnFields {
  return { columnId: id, expectedRevision: revision, title, minPlan, body };
}

function buildEmptyValues(columnId: string): ColumnFields {
  return { columnId, expectedRevision: 0, title: '', minPlan: 'partLeader', body: buildRichText('') };
}

/** Edits `column`, or writes a new column if it is undefined. */
export function ColumnForm({ column }: { column?: Column }): ReactNode {
  const { t } = useTranslation(['columns', 'articles', 'plans', 'common']);
  const { api, generateId } = useServices();
  const confirmAction = useConfirm();
  const form = useSchemaForm(ColumnFields, column ? toFormValues(column) : buildEmptyValues(generateId()));
  const { closeForm } = useFormDraft(`column:${column?.id ?? 'new'}`, form);

  const saveColumn = useMutation(
    api.columns.save.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: (_result, { status }) => closeForm(t(`articles:toasts.${status}`)),
    }),
  );

  async function confirmAndSave(input: ColumnSaveInput): Promise<void> {
    const isFirstPublication = input.status === 'published' && !column?.publishedAt;
    const confirmation = {
      title: t('confirmPublish'),
      message: t('confirmPublishMessage'),
      confirmLabel: t('articles:publish'),
      isDestructive: false,
    };
    if (!isFirstPublication || (await confirmAction(confirmation))) saveColumn.mutate(input);
  }

  async function fetchSavedValues(): Promise<ColumnFields> {
    return toFormValues(await api.columns.getForEditor.call({ columnId: form.getValues('columnId') }));
  }

  return (
    <FormBody
      footer={
        <PublishButtons
          savedStatus={column?.status}
          pendingStatus={saveColumn.isPending ? saveColumn.variables.status : undefined}
          error={saveColumn.error}
          fieldErrors={form.formState.errors}
          conflictActions={
            <EditConflictActions form={form} fetchSavedValues={fetchSavedValues} onResolved={saveColumn.reset} />
          }
          onSave={(status) => form.handleSubmit((fields) => confirmAndSave({ ...fields, status }))()}
          onSaveAsNew={form.handleSubmit((fields) =>
            saveColumn.mutate({ ...fields, expectedRevision: 0, status: 'draft' }),
          )}
        />
      }
    >
      <TextField control={form.control} name="title" label={t('articles:title')} />
      <RichTextField control={form.control} name="body" label={t('articles:body')} />
      <ChoiceField
        control={form.control}
        name="minPlan"
        label={t('audience')}
        hint={t('audienceHint')}
        options={PLANS.map((value) => ({ value, label: value === 'free' ? t('everyone') : t(`plans:names.${value}`) }))}
      />
      {column && (
        <DeletePostButton
          question={t('confirmDelete')}
          deletePost={() => api.columns.delete.call({ columnId: column.id })}
          onDeleted={() => closeForm(t('common:deleted'))}
        />
      )}
    </FormBody>
  );
}
