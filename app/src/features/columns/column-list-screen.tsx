import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Screen } from '../../ui/screen';
import { ColumnList } from './column-list';

export function ColumnListScreen({ navigation }: ScreenProps<'ColumnList'>): ReactNode {
  const { t } = useTranslation('columns');
  const { api } = useServices();
  const columnsQuery = useInfiniteQuery(
    api.columns.list.infiniteOptions({ ...CURSOR_PAGING, input: (cursor: PageCursor) => ({ cursor }) }),
  );

  return (
    <Screen title={t('title')}>
      <ColumnList
        query={columnsQuery}
        emptyHint={t('emptyHint')}
        onSelect={(columnId) => navigation.navigate('Column', { columnId })}
      />
    </Screen>
  );
}
