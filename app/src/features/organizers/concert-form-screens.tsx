import { useMutation, useQuery } from '@tanstack/react-query';
import type { Concert } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ConcertFormFields } from '../concerts/form/concert-form-fields';
import { ConcertFormValues, toConcertFormValues, toConcertSaveInput } from '../concerts/form/form-values';
import { RebaseButton } from '../concerts/form/rebase-button';
import { UploadProgress } from '../media/upload-progress';
import { useImageUpload } from '../media/use-image-upload';

interface OrganizerConcertFormProps {
  /** Undefined for a new concert. */
  concert?: Concert;
  submitLabel: string;
}

function OrganizerConcertForm({ concert, submitLabel }: OrganizerConcertFormProps): ReactNode {
  const { t } = useTranslation(['organizers', 'common']);
  const { api, generateId } = useServices();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ConcertFormValues, toConcertFormValues(concert?.id ?? generateId(), concert));
  const { closeForm } = useFormDraft(`organized-concert:${concert?.id ?? 'new'}`, form);
  const saveConcert = useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (values: ConcertFormValues) =>
      api.organizers.saveConcert.call(toConcertSaveInput(values, await uploadImages(values.flyers))),
    onSuccess({ id }) {
      if (concert === undefined) closeForm(t('common:saved'), { name: 'OrganizerConcert', params: { concertId: id } });
      else closeForm(t('common:saved'));
    },
  });

  return (
    <FormBody
      footer={
        <>
          <UploadProgress progress={progress} />
          <SubmitButton
            label={submitLabel}
            error={saveConcert.error}
            errorActions={
              <RebaseButton form={form} saveMutation={saveConcert} fetchConcert={api.organizers.getConcert.call} />
            }
            fieldErrors={form.formState.errors}
            isPending={saveConcert.isPending}
            onPress={form.handleSubmit((values) => saveConcert.mutate(values))}
          />
        </>
      }
    >
      {concert === undefined && <Notice message={t('form.reviewNotice')} />}
      {concert?.status === 'published' && <Notice message={t('form.rescheduleNotice')} />}
      <ConcertFormFields control={form.control} />
    </FormBody>
  );
}

export function OrganizerConcertCreationScreen(): ReactNode {
  const { t } = useTranslation('organizers');
  return (
    <Screen title={t('form.createTitle')}>
      <OrganizerConcertForm submitLabel={t('form.create')} />
    </Screen>
  );
}

export function OrganizerConcertEditScreen({ route }: ScreenProps<'OrganizerConcertEdit'>): ReactNode {
  const { t } = useTranslation(['organizers', 'common']);
  const { api } = useServices();
  const concertQuery = useQuery(api.organizers.getConcert.queryOptions({ input: route.params, staleTime: 0 }));

  return (
    <Screen title={t('form.editTitle')}>
      <FreshQueryContent query={concertQuery}>
        {(concert) => (
          <OrganizerConcertForm
            concert={concert}
            submitLabel={t(['rejected', 'withdrawn'].includes(concert.status) ? 'form.resubmit' : 'common:save')}
          />
        )}
      </FreshQueryContent>
    </Screen>
  );
}
