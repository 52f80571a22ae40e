import { useInfiniteQuery } from '@tanstack/react-query';
import {
  CONTENT_KINDS,
  type ContentKind,
  type ModeratedContent,
  type ModerationStatus,
} from '@wind-band/contract/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { useServices } from '../../services-context';
import type { ButtonProps } from '../../ui/button';
import { Chip, ChipBar } from '../../ui/chip';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { EmptyState } from '../../ui/states';
import { useSetContentStatus } from './hooks';
import { ModeratedContentRow } from './moderated-content-row';

const STATUS_FILTERS = [undefined, 'visible', 'hidden'] as const;

export function ModeratedContentScreen(): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { api } = useServices();
  const setContentStatus = useSetContentStatus();
  const [kind, setKind] = useState<ContentKind>('supportMessage');
  const [statusFilter, setStatusFilter] = useState<ModerationStatus>();
  const contentQuery = useInfiniteQuery(
    api.moderation.listContent.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ kind, status: statusFilter, cursor }),
    }),
  );

  function getAction({ kind, id, status }: ModeratedContent): ButtonProps {
    const saveStatus = (newStatus: ModerationStatus): void => setContentStatus.mutate({ kind, id, status: newStatus });
    return status === 'hidden'
      ? { variant: 'plain', label: t('restore'), onPress: () => saveStatus('visible') }
      : { variant: 'destructive', label: t('hide'), onPress: () => saveStatus('hidden') };
  }

  return (
    <Screen title={t('contentTitle')}>
      <SegmentedTabs
        options={CONTENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <ChipBar>
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={String(status)}
            role="radio"
            label={status === undefined ? t('common:all') : t(`statuses.${status}`)}
            isSelected={status === statusFilter}
            onPress={() => setStatusFilter(status)}
          />
        ))}
      </ChipBar>
      <PagedList
        query={contentQuery}
        getKey={(content) => content.id}
        renderItem={(content) => <ModeratedContentRow content={content} action={getAction(content)} />}
        emptyState={<EmptyState icon="chatbubbles-outline" title={t('noContent')} message={t('noContentHint')} />}
      />
    </Screen>
  );
}
