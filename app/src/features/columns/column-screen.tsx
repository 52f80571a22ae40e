import { useQuery } from '@tanstack/react-query';
import type { ReaderColumn } from '@wind-band/contract/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Column } from '../../ui/layout';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { useFormatPostDate } from '../articles/hooks';
import { useIsSignedIn } from '../auth/hooks';
import { UpgradePrompt } from '../plans/upgrade-prompt';
import { RichTextView } from '../rich-text/rich-text-view';

function ColumnContent({ column }: { column: ReaderColumn }): ReactNode {
  const { title, minPlan, body } = column;
  const formatPostDate = useFormatPostDate();

  return (
    <ScrollBody>
      <Masthead overline={formatPostDate(column)} title={title} />
      {body === null ? (
        <UpgradePrompt minPlan={minPlan} />
      ) : (
        <Column padding="lg">
          <RichTextView document={body} />
        </Column>
      )}
    </ScrollBody>
  );
}

export function ColumnScreen({ route }: ScreenProps<'Column'>): ReactNode {
  const { columnId } = route.params;
  const { t } = useTranslation('columns');
  const { api } = useServices();
  const getColumn = useIsSignedIn() ? api.columns.getForUser : api.columns.get;
  // With staleTime 0, the return from a purchase on the plan screen fetches the body.
  const columnQuery = useQuery(getColumn.queryOptions({ input: { columnId }, staleTime: 0 }));
  useRefetchOnFocus();

  return (
    <Screen title={t(columnQuery.data?.minPlan === 'free' ? 'announcement' : 'column')}>
      <QueryContent query={columnQuery}>{(column) => <ColumnContent column={column} />}</QueryContent>
    </Screen>
  );
}
