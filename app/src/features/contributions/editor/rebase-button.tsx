import { useMutation } from '@tanstack/react-query';
import type { ContributionReview } from '@wind-band/contract/contributions';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { rebaseReviewFormValues, type ReviewFormValues } from './form-values';

/** After CONTRIBUTION_REVIEW_STALE: moves the changes, as the editor amended them, onto the latest rows. */
export function RebaseButton({ review, onRebased }: { review: ContributionReview; onRebased: () => void }): ReactNode {
  const { t } = useTranslation('contributions');
  const { api } = useServices();
  const { getValues, reset } = useFormContext<ReviewFormValues>();
  const rebaseForm = useMutation(
    api.contributions.getReview.mutationOptions({
      meta: { invalidates: 'personal' },
      onSuccess({ competition }) {
        reset(rebaseReviewFormValues(getValues(), competition?.performances ?? []), { keepDefaultValues: true });
        onRebased();
      },
    }),
  );

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('review.loadChanges')}
      isPending={rebaseForm.isPending}
      onPress={() => rebaseForm.mutate({ contributionId: review.id, competitionId: review.competition?.id })}
    />
  );
}
