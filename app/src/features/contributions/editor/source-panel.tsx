import type { ContributionReview } from '@wind-band/contract/contributions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useServices } from '../../../services-context';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ZoomPane } from '../../media/zoom-pane';

const PHOTO_HEIGHT_FRACTION = 0.24;

/** The photo and the link that a contribution gives as its source. */
export function SourcePanel({ review: { sourceImage, sourceUrl } }: { review: ContributionReview }): ReactNode {
  const { t } = useTranslation(['contributions', 'media']);
  const { links } = useServices();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;

  return (
    <Column background="pressed">
      {sourceImage !== null && (
        // The panel also appears in a sheet, which on Android is outside the app's gesture root.
        <GestureHandlerRootView style={{ height: photoHeight }}>
          <ZoomPane image={sourceImage} isPrivate label={t('form.photo')} />
          <Text variant="caption" align="center">
            {t('media:zoomHint')}
          </Text>
        </GestureHandlerRootView>
      )}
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
