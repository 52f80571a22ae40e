import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Group } from '@wind-band/contract/groups';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/list';
import { Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useIsSignedIn } from '../auth/hooks';
import { useBlockedUserIds } from '../moderation/hooks';
import { SupportMessageRow } from './support-message-row';
import { SupportMessageSheet } from './support-message-sheet';

/** A group's visible messages, newest first, below those of the user's own that are hidden from others. */
export function SupportMessageList({ group, header }: { group: Group; header: ReactElement }): ReactNode {
  const { t } = useTranslation('supportMessages');
  const { api } = useServices();
  const blockedUserIds = useBlockedUserIds();
  const [isComposing, setIsComposing] = useState(false);
  const messagesQuery = useInfiniteQuery(
    api.supportMessages.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ groupId: group.id, cursor }),
    }),
  );
  const { data: hiddenMessages = [] } = useQuery(
    api.supportMessages.listOwnHidden.queryOptions({ input: { groupId: group.id }, enabled: useIsSignedIn() }),
  );

  return (
    <>
      <PagedList
        query={messagesQuery}
        filterItem={(message) => !blockedUserIds.has(message.author.id)}
        header={
          <>
            {header}
            {hiddenMessages.map((message) => (
              <SupportMessageRow key={message.id} message={message} />
            ))}
          </>
        }
        getKey={(message) => message.id}
        renderItem={(message) => <SupportMessageRow message={message} />}
        emptyState={<EmptyState icon="chatbubble-ellipses-outline" title={t('empty')} message={t('emptyHint')} />}
      />
      <Footer>
        <Button icon="megaphone-outline" label={t('sendSupport')} onPress={() => setIsComposing(true)} />
      </Footer>
      {isComposing && <SupportMessageSheet groupId={group.id} onClose={() => setIsComposing(false)} />}
    </>
  );
}
