import type { ArticleSummary } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Thumbnail } from '../media/thumbnail';
import { useFormatPostDate } from './hooks';

const THUMBNAIL_SIZE = 76;

export function ArticleRow({ article, onPress }: { article: ArticleSummary; onPress: () => void }): ReactNode {
  const { kind, title, excerpt, photos, status, isHidden, isInReview } = article;
  const { t } = useTranslation('articles');
  const formatPostDate = useFormatPostDate();
  const isDraft = status === 'draft';

  return (
    <RowContainer onPress={onPress}>
      <Row wrap gap="sm">
        <Badge label={t(`kinds.${kind}`)} tone={kind === 'recruitment' ? 'accent' : 'neutral'} />
        {isDraft && <Badge label={t('draft')} />}
        {isInReview && !isDraft && <Badge label={t('inReview')} tone="accent" />}
        {isHidden && !isInReview && <Badge label={t('hidden')} tone="danger" />}
        <Text variant="caption">{formatPostDate(article)}</Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Column flex={1} gap="xs">
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" numberOfLines={2}>
            {excerpt}
          </Text>
        </Column>
        {photos[0] && (
          <Thumbnail image={photos[0]} isPrivate={isDraft || isHidden} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        )}
      </Row>
    </RowContainer>
  );
}
