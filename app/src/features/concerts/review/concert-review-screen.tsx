import type { ConcertSubmission } from '@wind-band/contract/concerts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { TranscriptionPane } from '../../media/transcription-pane';
import { useConcertForEditor } from '../hooks';
import { ReviewForm } from './review-form';

function ConcertReview({ concert }: { concert: ConcertSubmission }): ReactNode {
  const { t } = useTranslation('concerts');
  // A later decision by another editor shows as an error on submit, so that the form does not vanish during typing.
  const [isReviewed] = useState(concert.status !== 'submitted');
  if (isReviewed) return <EmptyState icon="checkmark-done-outline" title={t('review.reviewed')} />;

  return (
    <>
      {concert.flyer !== null && <TranscriptionPane image={concert.flyer} label={t('detail.flyer')} />}
      <ReviewForm concert={concert} />
    </>
  );
}

/** The flyer stays in view, and can be zoomed, while the editor transcribes it. */
export function ConcertReviewScreen({ route }: ScreenProps<'ConcertReview'>): ReactNode {
  const { t } = useTranslation('concerts');
  const concertQuery = useConcertForEditor(route.params.concertId);
  return (
    <Screen title={t('review.title')}>
      <FreshQueryContent query={concertQuery}>{(concert) => <ConcertReview concert={concert} />}</FreshQueryContent>
    </Screen>
  );
}
