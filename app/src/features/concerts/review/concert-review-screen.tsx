import { useState, type ReactNode } from 'react';
import type { ConcertSubmission } from '@wind-band/contract/concerts';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../../navigation/types';
import { Column } from '../../../ui/layout';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { ZoomPane } from '../../media/zoom-pane';
import { useConcertForEditor } from '../hooks';
import { ReviewForm } from './review-form';

const FLYER_HEIGHT_RATIO = 0.32;

/** The height of the navigation bar, one field and the footer, which must fit above the keyboard. */
const MIN_FORM_HEIGHT = 260;

function ConcertReview({ concert }: { concert: ConcertSubmission }): ReactNode {
  const { t } = useTranslation('concerts');
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const flyerHeight = Math.min(windowHeight * FLYER_HEIGHT_RATIO, windowHeight - keyboardHeight - MIN_FORM_HEIGHT);
  // A later decision by another editor shows as an error on submit, so that the form does not vanish during typing.
  const [isReviewed] = useState(concert.status !== 'submitted');
  if (isReviewed) return <EmptyState icon="checkmark-done-outline" title={t('review.reviewed')} />;

  return (
    <>
      {concert.flyer !== null && (
        <Column background="pressed" style={{ height: Math.max(0, flyerHeight) }}>
          <ZoomPane image={concert.flyer} isPrivate label={t('detail.flyer')} />
        </Column>
      )}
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
