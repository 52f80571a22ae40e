import { useMutation, useQuery } from '@tanstack/react-query';
import { ClaimNote, type ClaimState } from '@wind-band/contract/organizers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useConcert } from '../concerts/hooks';
import { useHasPlan } from '../plans/hooks';
import { UpgradePrompt } from '../plans/upgrade-prompt';

function RepresentativeClaimForm({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const concert = useConcert(concertId).data;
  const claimConcert = useMutation(
    api.organizers.claimAsRepresentative.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => navigation.replace('OrganizerConcert', { concertId }),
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
      <Text variant="title">{concert?.title}</Text>
      <Text>{t('claim.representativeIntro')}</Text>
    </FormBody>
  );
}

function ClaimRequestForm({
  concertId,
  rejectionReason,
}: {
  concertId: string;
  rejectionReason: string | null;
}): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const concert = useConcert(concertId).data;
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
      <Text variant="title">{concert?.title}</Text>
      <Text>{t('claim.requestIntro')}</Text>
      {rejectionReason !== null && <Notice tone="danger" message={t('claim.rejected', { reason: rejectionReason })} />}
      <TextField control={form.control} name="note" label={t('claim.note')} hint={t('claim.noteHint')} multiline />
    </FormBody>
  );
}

export function ConcertClaimScreen({ navigation, route }: ScreenProps<'ConcertClaim'>): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const { concertId } = route.params;
  const hasOrganizerPlan = useHasPlan('concertmaster');
  const claimQuery = useQuery(api.organizers.getClaimState.queryOptions({ input: { concertId } }));

  function renderClaimState({ status, rejectionReason }: ClaimState): ReactNode {
    if (status === 'organizer') {
      const openTools = (): void => navigation.replace('OrganizerConcert', { concertId });
      return (
        <EmptyState
          icon="flag-outline"
          title={t('claim.approved')}
          action={{ label: t('section.manage'), onPress: openTools }}
        />
      );
    }
    if (status === 'taken') return <EmptyState icon="flag-outline" title={t('errors.CONCERT_HAS_ORGANIZER')} />;
    if (status === 'pending')
      return <EmptyState icon="time-outline" title={t('claim.pending')} message={t('claim.pendingHint')} />;
    if (!hasOrganizerPlan) {
      return (
        <ScrollBody>
          <UpgradePrompt minPlan="concertmaster" message={t('claim.upgradeHint')} />
        </ScrollBody>
      );
    }
    if (status === 'representative') return <RepresentativeClaimForm concertId={concertId} />;
    return <ClaimRequestForm concertId={concertId} rejectionReason={rejectionReason} />;
  }

  return (
    <Screen title={t('claim.title')}>
      <QueryContent query={claimQuery}>{renderClaimState}</QueryContent>
    </Screen>
  );
}
