import type { ColumnSummary } from '@wind-band/contract/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../api/paging';
import { PagedList } from '../../ui/list';
import { EmptyState } from '../../ui/states';
import { ColumnRow } from './column-row';

interface ColumnListProps {
  query: PagedQuery<ColumnSummary>;
  emptyHint: string;
  onSelect: (columnId: string) => void;
}

export function ColumnList({ query, emptyHint, onSelect }: ColumnListProps): ReactNode {
  const { t } = useTranslation('columns');
  return (
    <PagedList
      query={query}
      getKey={(column) => column.id}
      renderItem={(column) => <ColumnRow column={column} onPress={() => onSelect(column.id)} />}
      emptyState={<EmptyState icon="book-outline" title={t('empty')} message={emptyHint} />}
    />
  );
}
