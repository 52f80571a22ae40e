import { useMutation } from '@tanstack/react-query';
import type { Program } from '@wind-band/contract/programs';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import { useServices } from '../../../services-context';
import type { ButtonProps } from '../../../ui/button';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Footer } from '../../../ui/screen';
import { ScrollBody } from '../../../ui/scroll-body';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { EditConflictActions } from '../../../ui/form/edit-conflict-actions';
import { ProgramFormValues, toInstrumentSection, toProgramFormInput } from './form-values';
import { ItemListEditor } from './item-list-editor';
import { MemberListEditor } from './member-list-editor';
import { ProgramPreview } from './program-preview';
import { TakedownNotice } from './takedown-notice';
import { useUnpublishAction } from './use-unpublish-action';

const TABS = ['pieces', 'members', 'preview'] as const;

export function ProgramEditor({ concertId, program }: { concertId: string; program: Program }): ReactNode {
  const { t } = useTranslation(['programs', 'common']);
  const { api } = useServices();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pieces');
  const form = useSchemaForm(ProgramFormValues, toProgramFormInput(program));
  const { closeForm } = useFormDraft(`program:${concertId}`, form);
  const unpublishAction = useUnpublishAction(concertId);
  const saveProgram = useMutation(
    api.programs.save.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: (_result, { published }) => closeForm(t(published ? 'builder.published' : 'common:saved')),
    }),
  );

  // An error such as PROGRAM_EMPTY describes the submitted values, so it is cleared when they change.
  const { subscribe } = form;
  const { isError, reset: clearError } = saveProgram;
  useEffect(
    () => (isError ? subscribe({ formState: { values: true }, callback: clearError }) : undefined),
    [isError, subscribe, clearError],
  );

  function submitProgram({ published }: { published: boolean }): Promise<void> {
    return form.handleSubmit(
      (fields) => saveProgram.mutate({ ...fields, concertId, published }),
      (errors) => setTab(errors.members === undefined ? 'pieces' : 'members'),
    )();
  }

  function getSubmitActions(): ButtonProps & { secondaryAction?: ButtonProps } {
    const draftAction = { label: t('common:saveDraft'), onPress: () => submitProgram({ published: false }) };
    if (program.takedownReason !== null) return draftAction;
    return {
      label: t(program.published ? 'builder.publishChanges' : 'builder.publish'),
      onPress: () => submitProgram({ published: true }),
      secondaryAction: program.published ? unpublishAction : draftAction,
    };
  }

  return (
    <>
      <SegmentedTabs value={tab} onChange={setTab} options={TABS.map((value) => ({ value, label: t(value) }))} />
      {tab === 'pieces' && <ItemListEditor form={form} header={<TakedownNotice reason={program.takedownReason} />} />}
      {tab === 'members' && <MemberListEditor form={form} />}
      {tab === 'preview' && (
        <ScrollBody>
          <ProgramPreview
            program={{ ...form.getValues(), members: form.getValues('members').map(toInstrumentSection) }}
          />
        </ScrollBody>
      )}
      <Footer>
        <SubmitButton
          {...getSubmitActions()}
          error={saveProgram.error}
          errorActions={
            getErrorCode(saveProgram.error) === 'EDIT_CONFLICT' && (
              <EditConflictActions
                form={form}
                fetchSavedValues={async () => toProgramFormInput(await api.programs.get.call({ concertId }))}
                onResolved={clearError}
              />
            )
          }
          fieldErrors={form.formState.errors}
          isPending={saveProgram.isPending}
        />
      </Footer>
    </>
  );
}
