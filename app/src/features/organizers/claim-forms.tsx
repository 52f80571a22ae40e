import { useMutation } from '@tanstack/react-query';
import { ClaimNote, type ClaimState } from '@wind-band/contract/organizers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useConcert } from '../concerts/hooks';
import { ConcertHeading } from '../tickets/concert-heading';

function ClaimedConcertHeading({ concertId }: { concertId: string }): ReactNode {
  const concert = useConcert(concertId).data;
  if (concert === undefined) return null;
  return <ConcertHeading concert={{ ...concert, groupName: concert.group?.name ?? null }} />;
}

export function RepresentativeClaimForm({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const closeScreen = useCloseScreen();
  const claimConcert = useMutation(
    api.organizers.claimAsRepresentative.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeScreen({ name: 'OrganizerConcert', params: { concertId } }),
    }),
  );

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('claim.confirm')}
          error={claimConcert.error}
          isPending={claimConcert.isPending}
          onPress={() => claimConcert.mutate({ concertId })}
        />
      }
    >
      <ClaimedConcertHeading concertId={concertId} />
      <Text>{t('claim.representativeIntro')}</Text>
    </FormBody>
  );
}

export function ClaimRequestForm({ concertId, claimState }: { concertId: string; claimState: ClaimState }): ReactNode {
  const { status, rejectionReason } = claimState;
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const form = useSchemaForm(ClaimNote, { note: '' });
  const { closeForm } = useFormDraft(`concert-claim:${concertId}`, form);
  const submitClaim = useMutation(
    api.organizers.submitClaim.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'personal' },
      onSuccess: () => closeForm(t('claim.sent')),
    }),
  );

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('claim.send')}
          error={submitClaim.error}
          isPending={submitClaim.isPending}
          onPress={form.handleSubmit(({ note }) => submitClaim.mutate({ concertId, note }))}
        />
      }
    >
      <ClaimedConcertHeading concertId={concertId} />
      {status === 'taken' && <Notice message={t('claim.transferNotice')} />}
      <Text>{t('claim.requestIntro')}</Text>
      {rejectionReason !== null && <Notice tone="danger" message={t('claim.rejected', { reason: rejectionReason })} />}
      <TextField control={form.control} name="note" label={t('claim.note')} hint={t('claim.noteHint')} multiline />
    </FormBody>
  );
}
