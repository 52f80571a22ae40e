import { useInfiniteQuery } from '@tanstack/react-query';
import type { QueueListInput } from '@wind-band/contract/review-queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation, type StackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { EmptyState } from '../../ui/states';

interface ItemQueueProps {
  queue: QueueListInput['queue'];
  onRefresh: () => Promise<unknown>;
}

function openReview(navigation: StackNavigation, queue: ItemQueueProps['queue'], id: string): void {
  switch (queue) {
    case 'concerts':
      return navigation.navigate('ConcertReview', { concertId: id });
    case 'applications':
      return navigation.navigate('ApplicationReview', { applicationId: id });
    case 'reports':
      return navigation.navigate('ReportReview', { reportId: id });
    case 'claims':
      return navigation.navigate('ClaimReview', { claimId: id });
  }
}

export function ItemQueue({ queue, onRefresh }: ItemQueueProps): ReactNode {
  const { t } = useTranslation(['reviewQueue', 'contributions']);
  const { formatTimestamp } = useFormatters();
  const { api } = useServices();
  const navigation = useStackNavigation();
  const listQuery = useInfiniteQuery(
    api.reviewQueue.listItems.infiniteOptions({ ...CURSOR_PAGING, input: (cursor: PageCursor) => ({ queue, cursor }) }),
  );

  return (
    <PagedList
      query={listQuery}
      onRefresh={onRefresh}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ListRow
          title={item.title || t('contributions:untitledFlyer')}
          subtitle={joinDetails([item.submitterName, formatTimestamp(item.createdAt)])}
          onPress={() => openReview(navigation, queue, item.id)}
        />
      )}
      emptyState={<EmptyState icon="checkmark-done-outline" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
