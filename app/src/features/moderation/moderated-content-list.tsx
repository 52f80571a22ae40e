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
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Chip, ChipBar } from '../../ui/chip';
import { PagedList } from '../../ui/list';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { EmptyState } from '../../ui/states';
import { useSetContentStatus } from './hooks';
import { ModeratedContentRow } from './moderated-content-row';

const STATUS_FILTERS = [undefined, 'visible', 'hidden'] as const;

function AuthorButton({ content: { authorId, kind } }: { content: ModeratedContent }): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useStackNavigation();
  return (
    <Button
      variant="plain"
      label={t('author')}
      onPress={() => navigation.navigate('ModeratedUser', { userId: authorId, kind })}
    />
  );
}

function StatusButton({ content: { kind, id, status, revision } }: { content: ModeratedContent }): ReactNode {
  const { t } = useTranslation('moderation');
  const { mutate, isPending, variables } = useSetContentStatus();
  // The list can recycle this row for another post during the request.
  const isSaving = isPending && variables.id === id;
  return status === 'hidden' ? (
    <Button
      variant="plain"
      label={t('restore')}
      isPending={isSaving}
      onPress={() => mutate({ kind, id, expectedRevision: revision, status: 'visible' })}
    />
  ) : (
    <Button
      variant="plain"
      label={t('hide')}
      isPending={isSaving}
      onPress={() => mutate({ kind, id, status: 'hidden' })}
    />
  );
}

interface ModeratedContentListProps {
  /** Lists only the posts of this author. */
  userId?: string;
  initialKind?: ContentKind;
  header?: ReactNode;
}

/** Messages or published articles, newest first, for an editor to hide and restore. */
export function ModeratedContentList({
  userId,
  initialKind = 'supportMessage',
  header,
}: ModeratedContentListProps): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { api } = useServices();
  const [kind, setKind] = useState(initialKind);
  const [statusFilter, setStatusFilter] = useState<ModerationStatus>();
  const contentQuery = useInfiniteQuery(
    api.moderation.listContent.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ kind, status: statusFilter, userId, cursor }),
    }),
  );

  return (
    <PagedList
      query={contentQuery}
      header={
        <>
          {header}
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
        </>
      }
      getKey={(content) => content.id}
      renderItem={(content) => (
        <ModeratedContentRow content={content}>
          {userId === undefined && <AuthorButton content={content} />}
          <StatusButton content={content} />
        </ModeratedContentRow>
      )}
      emptyState={<EmptyState icon="chatbubbles-outline" title={t('noContent')} message={t('noContentHint')} />}
    />
  );
}
