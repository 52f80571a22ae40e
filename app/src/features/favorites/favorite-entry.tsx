import type { Favorite } from '@wind-band/contract/favorites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { GroupResultRow } from '../competitions/group-result-row';
import { ConcertRow } from '../concerts/concert-row';
import { useDescribeGroup } from '../groups/hooks';

export function FavoriteEntry({ favorite: { group, latestResult, nextConcert } }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation('favorites');
  const navigation = useStackNavigation();
  const describeGroup = useDescribeGroup();

  return (
    <Column style={{ paddingTop: SPACING.sm }}>
      <RowContainer background="background" onPress={() => navigation.navigate('GroupPage', { groupId: group.id })}>
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="title">{group.name}</Text>
            <Text variant="caption">{describeGroup(group)}</Text>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </RowContainer>
      {latestResult === null ? (
        <RowContainer>
          <Text variant="caption">{t('noResult')}</Text>
        </RowContainer>
      ) : (
        <GroupResultRow result={latestResult} />
      )}
      {nextConcert !== null && (
        <ConcertRow
          concert={nextConcert}
          onPress={() => navigation.navigate('ConcertDetail', { concertId: nextConcert.id })}
        />
      )}
    </Column>
  );
}
