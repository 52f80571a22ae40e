import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import { joinDetails } from '../../../i18n/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { PagedList } from '../../../ui/list';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { EmptyState } from '../../../ui/states';
import { SPACING } from '../../../ui/theme';

export function RepresentativeListScreen({ navigation }: ScreenProps<'RepresentativeList'>): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const [text, setText] = useState('');
  const representativesQuery = useInfiniteQuery(
    api.groupRepresentatives.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ text, cursor }),
      placeholderData: keepPreviousData,
    }),
  );

  return (
    <Screen title={t('review.listTitle')}>
      <Column style={{ paddingBottom: SPACING.sm }}>
        <SearchField label={t('review.search')} onSearch={setText} />
      </Column>
      <PagedList
        key={text}
        query={representativesQuery}
        getKey={(application) => application.id}
        renderItem={({ id, group, applicant, roleTitle }) => (
          <ListRow
            title={group.name}
            subtitle={joinDetails([applicant.displayName, roleTitle])}
            onPress={() => navigation.navigate('ApplicationReview', { applicationId: id })}
          />
        )}
        emptyState={<EmptyState icon="id-card-outline" title={t('review.empty')} message={t('review.emptyHint')} />}
      />
    </Screen>
  );
}
