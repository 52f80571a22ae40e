import type { ModeratedContent } from '@wind-band/contract/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface ModeratedContentRowProps {
  content: ModeratedContent;
  /** The row's buttons. */
  children?: ReactNode;
}

export function ModeratedContentRow({ content, children }: ModeratedContentRowProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatTimestamp } = useFormatters();
  const navigation = useStackNavigation();
  const isArticle = content.kind === 'article';

  return (
    <RowContainer>
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="label" color="accent">
            {content.groupName}
          </Text>
        </Column>
        <Badge tone={content.status === 'hidden' ? 'danger' : 'neutral'} label={t(`statuses.${content.status}`)} />
      </Row>
      <Text variant={isArticle ? 'subtitle' : 'body'}>{content.text}</Text>
      <Text variant="caption">{joinDetails([content.authorName, formatTimestamp(content.postedAt)])}</Text>
      <Row wrap justify="flex-end">
        {isArticle && (
          <Button
            variant="plain"
            label={t('readArticle')}
            onPress={() => navigation.navigate('Article', { articleId: content.id })}
          />
        )}
        {children}
      </Row>
    </RowContainer>
  );
}
