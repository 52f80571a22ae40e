import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { Footer, Screen } from '../../../ui/screen';
import { ColumnList } from '../column-list';

export function EditorColumnListScreen({ navigation }: ScreenProps<'EditorColumnList'>): ReactNode {
  const { t } = useTranslation('columns');
  const { api } = useServices();
  const columnsQuery = useInfiniteQuery(
    api.columns.listForEditor.infiniteOptions({ ...CURSOR_PAGING, input: (cursor: PageCursor) => ({ cursor }) }),
  );

  return (
    <Screen title={t('title')}>
      <ColumnList
        query={columnsQuery}
        emptyHint={t('editorEmptyHint')}
        onSelect={(columnId) => navigation.navigate('ColumnEdit', { columnId })}
      />
      <Footer>
        <Button icon="add" label={t('create')} onPress={() => navigation.navigate('ColumnCreation')} />
      </Footer>
    </Screen>
  );
}
