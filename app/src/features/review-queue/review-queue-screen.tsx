import { useQuery } from '@tanstack/react-query';
import { QUEUE_NAMES, type QueueName } from '@wind-band/contract/review-queue';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useServices } from '../../services-context';
import { Chip, ChipGroup } from '../../ui/chip';
import { RowContainer } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ContributionQueue } from './contribution-queue';
import { ItemQueue } from './item-queue';

export function ReviewQueueScreen(): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const { api } = useServices();
  const [queue, setQueue] = useState<QueueName>('contributions');
  const countsQuery = useQuery(api.reviewQueue.getCounts.queryOptions());
  useRefetchOnFocus();

  return (
    <Screen title={t('title')}>
      <RowContainer background="background">
        <ChipGroup>
          {QUEUE_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t('queueWithCount', { name: t(`queues.${name}`), itemCount: countsQuery.data?.[name] ?? '–' })}
              isSelected={name === queue}
              onPress={() => setQueue(name)}
            />
          ))}
        </ChipGroup>
      </RowContainer>
      {queue === 'contributions' ? (
        <ContributionQueue onRefresh={countsQuery.refetch} />
      ) : (
        <ItemQueue key={queue} queue={queue} onRefresh={countsQuery.refetch} />
      )}
    </Screen>
  );
}
