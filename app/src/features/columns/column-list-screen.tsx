import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { ColumnRow } from './column-row';

export function ColumnListScreen({ navigation }: ScreenProps<'ColumnList'>): ReactNode {
  const { t } = useTranslation('columns');
  const { api } = useServices();
  const columnsQuery = useInfiniteQuery(
    api.columns.list.infiniteOptions({ ...CURSOR_PAGING, input: (cursor: PageCursor) => ({ cursor }) }),
  );

  return (
    <Screen title={t('title')}>
      <PagedList
        query={columnsQuery}
        getKey={(column) => column.id}
        renderItem={(column) => (
          <ColumnRow column={column} onPress={() => navigation.navigate('Column', { columnId: column.id })} />
        )}
        emptyState={<EmptyState icon="book-outline" title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  );
}
