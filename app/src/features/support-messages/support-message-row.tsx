import { useMutation } from '@tanstack/react-query';
import type { SupportMessage } from '@wind-band/contract/support-messages';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionAtom } from '../../api/state';
import { useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Badge } from '../../ui/badge';
import { DeleteIconButton } from '../../ui/destructive-button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { ContentMenuButton } from '../moderation/content-menu';

function DeleteMessageButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('supportMessages');
  const { api, dialogs } = useServices();
  const removeMessage = useMutation(
    api.supportMessages.remove.mutationOptions({ onSuccess: () => dialogs.showToast(t('deleted')) }),
  );

  return (
    <DeleteIconButton
      label={t('deleteMessage')}
      confirmation={{ title: t('confirmDelete'), message: t('confirmDeleteMessage') }}
      onConfirm={() => removeMessage.mutate({ messageId })}
    />
  );
}

export function SupportMessageRow({ message }: { message: SupportMessage }): ReactNode {
  const { t } = useTranslation('supportMessages');
  const { formatTimestamp } = useFormatters();
  const navigation = useStackNavigation();
  const { id, author, competition } = message;
  const isAuthor = useAtomValue(sessionAtom)?.userId === author.id;

  return (
    <RowContainer>
      {message.status === 'hidden' && (
        <Row>
          <Badge tone="danger" icon="eye-off-outline" label={t('hidden')} />
        </Row>
      )}
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="label">{author.displayName}</Text>
          <Text variant="caption">{formatTimestamp(message.createdAt)}</Text>
        </Column>
        {isAuthor ? (
          <DeleteMessageButton messageId={id} />
        ) : (
          <ContentMenuButton content={{ kind: 'supportMessage', id, author }} />
        )}
      </Row>
      <Text>{message.body}</Text>
      {competition !== null && (
        <Touchable role="link" onPress={() => navigation.push('CompetitionDetail', { competitionId: competition.id })}>
          <Row gap="xs">
            <Icon name="trophy-outline" color="accent" size={15} />
            <Text variant="caption" color="accent">
              {competition.name}
            </Text>
          </Row>
        </Touchable>
      )}
    </RowContainer>
  );
}
