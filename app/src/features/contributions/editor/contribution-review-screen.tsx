import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { ReviewForm } from './review-form';

interface ReviewLoaderProps {
  contributionId: string;
  competitionId: string | undefined;
  onChangeTarget: (competitionId: string | undefined) => void;
}

function ReviewLoader({ onChangeTarget, ...input }: ReviewLoaderProps): ReactNode {
  const { api } = useServices();
  const reviewQuery = useQuery(api.contributions.getReview.queryOptions({ input, staleTime: 0 }));
  return (
    <FreshQueryContent query={reviewQuery}>
      {(review) => <ReviewForm review={review} onChangeTarget={onChangeTarget} />}
    </FreshQueryContent>
  );
}

export function ContributionReviewScreen({ route }: ScreenProps<'ContributionReview'>): ReactNode {
  const { t } = useTranslation('contributions');
  const [competitionId, setCompetitionId] = useState<string>();
  return (
    <Screen title={t('review.title')}>
      <ReviewLoader
        key={competitionId}
        contributionId={route.params.contributionId}
        competitionId={competitionId}
        onChangeTarget={setCompetitionId}
      />
    </Screen>
  );
}
