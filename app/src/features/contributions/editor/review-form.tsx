import { useMutation } from '@tanstack/react-query';
import type { AcceptanceInput, ContributionReview } from '@wind-band/contract/contributions';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import { useServices } from '../../../services-context';
import { MergeChangesButton } from '../../../ui/form/conflict-buttons';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Notice } from '../../../ui/notice';
import { ReasonSheet } from '../../../ui/reason-sheet';
import { Footer } from '../../../ui/screen';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { useConfirm } from '../../../ui/use-confirm';
import { CompetitionDetailFields } from '../../competitions/editor/competition-detail-fields';
import { PerformanceListEditor } from '../../competitions/editor/performance-list-editor';
import { ChangeList } from './change-list';
import { createInitialValues, rebaseReviewFormValues, ReviewFormValues, toAcceptanceInput } from './form-values';
import { ReviewHeader } from './review-header';
import { SourcePanel } from './source-panel';

type Tab = 'changes' | 'rows' | 'details';

interface ReviewFormProps {
  review: ContributionReview;
  onChangeTarget: (competitionId: string | undefined) => void;
}

export function ReviewForm({ review, onChangeTarget }: ReviewFormProps): ReactNode {
  const { t } = useTranslation('contributions');
  const { api } = useServices();
  const confirmAction = useConfirm();
  const [tab, setTab] = useState<Tab>('changes');
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useSchemaForm(ReviewFormValues, createInitialValues(review, t('review.photoSourceNote')));
  const rowsField = useController({ control: form.control, name: 'rows' }).field;
  const { closeForm } = useFormDraft(`contribution-review:${review.id}:${review.competition?.id ?? 'new'}`, form);
  const hasUnlinkedRow = rowsField.value.some((row) => row.groups.length === 0);
  const tabs: Tab[] = review.competition === null ? ['changes', 'rows', 'details'] : ['changes', 'rows'];

  const acceptContribution = useMutation(
    api.contributions.accept.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: ({ pointsAwarded }) => closeForm(t('review.accepted', { count: pointsAwarded })),
    }),
  );

  function describeAcceptance({ newCompetition, changes }: AcceptanceInput): string {
    if (newCompetition === null && changes.edits.length === 0) return t('review.confirmUnchangedMessage');
    return review.competition?.status === 'draft' ? t('review.staysDraft') : t('review.confirmAcceptMessage');
  }

  async function confirmAcceptance(values: ReviewFormValues): Promise<void> {
    const input = toAcceptanceInput(review, values);
    const isConfirmed = await confirmAction({
      title: t('review.confirmAccept'),
      message: describeAcceptance(input),
      confirmLabel: t('review.accept'),
      isDestructive: false,
    });
    if (isConfirmed) acceptContribution.mutate(input);
  }

  async function rebaseForm(): Promise<void> {
    const { competition } = await api.contributions.getReview.call({
      contributionId: review.id,
      competitionId: review.competition?.id,
    });
    form.reset(rebaseReviewFormValues(form.getValues(), competition?.performances ?? []), { keepDefaultValues: true });
  }

  const footer = (
    <>
      {hasUnlinkedRow && <Notice message={t('errors.CONTRIBUTION_ROW_UNLINKED')} />}
      <SubmitButton
        label={t('review.accept')}
        error={acceptContribution.error}
        errorActions={
          getErrorCode(acceptContribution.error) === 'CONTRIBUTION_REVIEW_STALE' && (
            <MergeChangesButton resolveConflict={rebaseForm} onResolved={acceptContribution.reset} />
          )
        }
        fieldErrors={form.formState.errors}
        isDisabled={hasUnlinkedRow}
        isPending={acceptContribution.isPending}
        onPress={form.handleSubmit(confirmAcceptance, () => setTab('details'))}
        secondaryAction={{ label: t('review.reject'), onPress: () => setIsRejecting(true) }}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={tabs.map((value) => ({ value, label: t(`review.tabs.${value}`) }))}
      />
      {tab === 'details' ? (
        <FormBody footer={footer}>
          <SourcePanel review={review} />
          <CompetitionDetailFields />
        </FormBody>
      ) : (
        <>
          <SourcePanel review={review} />
          {tab === 'changes' ? (
            <ChangeList review={review} header={<ReviewHeader review={review} onChangeTarget={onChangeTarget} />} />
          ) : (
            <PerformanceListEditor
              performances={rowsField.value}
              prefectures={form.getValues('prefectures')}
              onChange={rowsField.onChange}
            />
          )}
          <Footer>{footer}</Footer>
        </>
      )}
      {isRejecting && (
        <ReasonSheet
          title={t('review.reject')}
          hint={t('review.reasonHint')}
          submitLabel={t('review.sendRejection')}
          submitReason={(reason) => api.contributions.reject.call({ contributionId: review.id, reason })}
          onSubmitted={() => closeForm(t('review.rejected'))}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </FormProvider>
  );
}
