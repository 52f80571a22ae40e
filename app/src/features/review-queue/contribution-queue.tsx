import { useInfiniteQuery } from '@tanstack/react-query';
import type { QueuedContribution } from '@wind-band/contract/review-queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';

function QueueRow({ item, previousItem }: { item: QueuedContribution; previousItem?: QueuedContribution }): ReactNode {
  const { t } = useTranslation(['reviewQueue', 'contributions']);
  const { formatTimestamp } = useFormatters();
  const navigation = useStackNavigation();
  const isUnlisted = item.competitionId === null;
  const summary =
    item.editCount === 0 && item.hasPhoto ? t('photoOnly') : t('contributions:changeCount', { count: item.editCount });

  return (
    <>
      {item.isToday !== previousItem?.isToday && <SectionHeader title={item.isToday ? t('today') : t('otherDays')} />}
      {(isUnlisted || item.competitionId !== previousItem?.competitionId) && (
        <RowContainer background="background">
          <Row gap="sm">
            <Column flex={1}>
              <Text role="heading" variant="subtitle">
                {item.title}
              </Text>
            </Column>
            {isUnlisted && <Badge tone="primary" label={t('unlisted')} />}
          </Row>
        </RowContainer>
      )}
      <ListRow
        icon={item.hasPhoto ? 'image-outline' : 'link-outline'}
        title={joinDetails([t(`contributions:kinds.${item.kind}`), summary])}
        subtitle={joinDetails([item.submitterName, formatTimestamp(item.createdAt)])}
        onPress={() => navigation.navigate('ContributionReview', { contributionId: item.id })}
      />
    </>
  );
}

export function ContributionQueue({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const { api } = useServices();
  const listQuery = useInfiniteQuery(
    api.reviewQueue.listContributions.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ cursor }),
    }),
  );
  return (
    <PagedList
      query={listQuery}
      onRefresh={onRefresh}
      getKey={(item) => item.id}
      renderItem={(item, { previousItem }) => <QueueRow item={item} previousItem={previousItem} />}
      emptyState={<EmptyState icon="checkmark-done-outline" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
