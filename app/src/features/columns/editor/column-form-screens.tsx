import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { ColumnForm } from './column-form';

export function ColumnCreationScreen(): ReactNode {
  const { t } = useTranslation('columns');
  return (
    <Screen title={t('create')}>
      <ColumnForm />
    </Screen>
  );
}

export function ColumnEditScreen({ route }: ScreenProps<'ColumnEdit'>): ReactNode {
  const { t } = useTranslation('columns');
  const { api } = useServices();
  const columnQuery = useQuery(api.columns.getForEditor.queryOptions({ input: route.params, staleTime: 0 }));

  return (
    <Screen title={t('edit')}>
      <FreshQueryContent query={columnQuery}>{(column) => <ColumnForm column={column} />}</FreshQueryContent>
    </Screen>
  );
}
