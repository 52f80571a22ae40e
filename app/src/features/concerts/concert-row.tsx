import type { Concert } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CORNER_RADIUS } from '../../ui/theme';
import { Thumbnail } from '../media/thumbnail';
import { useFormatSchedule } from './hooks';

// The proportions of A4 paper.
const FLYER_SIZE = { width: 60, height: 85 };

interface ConcertRowProps {
  concert: Concert;
  onPress: () => unknown;
  /** A last line, such as the status. */
  children?: ReactNode;
}

export function ConcertRow({ concert, onPress, children }: ConcertRowProps): ReactNode {
  const { t } = useTranslation('concerts');
  const { formatPlace } = useFormatters();
  const formatSchedule = useFormatSchedule();

  return (
    <RowContainer onPress={onPress}>
      <Row gap="md" align="flex-start">
        {concert.flyer === null ? (
          <Column
            background="accentSurface"
            align="center"
            justify="center"
            style={[FLYER_SIZE, { borderRadius: CORNER_RADIUS }]}
          >
            <Icon name="musical-notes-outline" color="accent" size={24} />
          </Column>
        ) : (
          <Thumbnail image={concert.flyer} isPrivate={concert.status !== 'published'} {...FLYER_SIZE} />
        )}
        <Column flex={1}>
          <Text variant="label" color="accent">
            {formatSchedule(concert)}
          </Text>
          <Text variant="subtitle">{concert.title}</Text>
          <Text variant="caption" color="text">
            {concert.group?.name ?? t(`types.${concert.type}`)}
          </Text>
          <Text variant="caption">{joinDetails([formatPlace(concert.prefecture), concert.venue])}</Text>
          {children}
        </Column>
      </Row>
    </RowContainer>
  );
}
