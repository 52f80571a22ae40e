import type { ContributionReview } from '@wind-band/contract/contributions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { TranscriptionPane } from '../../media/transcription-pane';

/** The photo and the link that a contribution gives as its source. */
export function SourcePanel({ review: { sourceImage, sourceUrl } }: { review: ContributionReview }): ReactNode {
  const { t } = useTranslation('contributions');
  const { links } = useServices();

  return (
    <Column>
      {sourceImage !== null && <TranscriptionPane image={sourceImage} label={t('form.photo')} />}
      {sourceUrl !== null && (
        <RowContainer background="accentSurface" onPress={() => links.openUrl(sourceUrl)}>
          <Row gap="md">
            <Icon name="open-outline" color="accent" size={22} />
            <Column flex={1}>
              <Text variant="label">{t('review.openSource')}</Text>
              <Text variant="caption" numberOfLines={1}>
                {sourceUrl}
              </Text>
            </Column>
          </Row>
        </RowContainer>
      )}
    </Column>
  );
}
