import { useQuery } from '@tanstack/react-query';
import type { ModeratedUser } from '@wind-band/contract/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Badge } from '../../ui/badge';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Footer, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ModeratedContentList } from './moderated-content-list';
import { LiftSuspensionButton, SuspendButton } from './suspension-buttons';

function UserMasthead({ user: { displayName, suspendedAt, suspensionReason } }: { user: ModeratedUser }): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatTimestamp } = useFormatters();

  return (
    <Masthead title={displayName}>
      {suspendedAt !== null && (
        <>
          <Badge tone="danger" label={t('suspendedSince', { time: formatTimestamp(suspendedAt) })} />
          <Text variant="caption" align="center">
            {suspensionReason}
          </Text>
        </>
      )}
    </Masthead>
  );
}

/** An editor's view of an author: all their posts, and their suspension from posting. */
export function ModeratedUserScreen({ route }: ScreenProps<'ModeratedUser'>): ReactNode {
  const { userId, kind } = route.params;
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const userQuery = useQuery(api.moderation.getUser.queryOptions({ input: { userId } }));

  return (
    <Screen title={t('author')}>
      <QueryContent query={userQuery}>
        {(user) => (
          <>
            <ModeratedContentList userId={userId} initialKind={kind} header={<UserMasthead user={user} />} />
            <Footer>
              {user.suspendedAt === null ? <SuspendButton userId={userId} /> : <LiftSuspensionButton userId={userId} />}
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
