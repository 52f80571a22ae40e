import { useQuery } from '@tanstack/react-query';
import type { Article } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Column, Row } from '../../ui/layout';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useIsEditor } from '../account/hooks';
import { useIsRepresentative } from '../group-representatives/hooks';
import { ZoomableImage } from '../media/zoomable-image';
import { ContentMenuButton } from '../moderation/content-menu';
import { useBlockedUserIds } from '../moderation/hooks';
import { RichTextView } from '../rich-text/rich-text-view';
import { useFormatPostDate } from './hooks';
import { VisibilityNotice } from './visibility-notice';

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { id, group, author, kind, title, body, photos, isHidden } = article;
  const { t } = useTranslation('articles');
  const formatPostDate = useFormatPostDate();
  const isBlocked = useBlockedUserIds().has(author.id);
  const isEditor = useIsEditor();
  // An editor must be able to review the article despite their own block.
  if (isBlocked && !isEditor) return <EmptyState icon="ban-outline" title={t('blockedAuthor')} />;

  return (
    <ScrollBody>
      <Masthead overline={t(`kinds.${kind}`)} title={title}>
        <Text variant="caption" align="center">
          {group.name}
        </Text>
      </Masthead>
      <Column gap="lg" padding="lg" style={{ paddingTop: 0 }}>
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="caption">{formatPostDate(article)}</Text>
            <Text variant="caption">{t('byline', { name: author.displayName })}</Text>
          </Column>
          {!isHidden && <ContentMenuButton content={{ kind: 'article', id, author }} />}
        </Row>
        <VisibilityNotice article={article} />
        <RichTextView document={body} />
        {photos.map((photo, index) => (
          <ZoomableImage key={photo.id} image={photo} label={t('photo', { number: index + 1 })} isPrivate={isHidden} />
        ))}
      </Column>
    </ScrollBody>
  );
}

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>): ReactNode {
  const { articleId } = route.params;
  const { t } = useTranslation('articles');
  const { api } = useServices();
  const getArticle = useIsEditor() ? api.articles.getForEditor : api.articles.get;
  const articleQuery = useQuery(getArticle.queryOptions({ input: { articleId } }));
  const isRepresentative = useIsRepresentative(articleQuery.data?.group.id);

  return (
    <Screen
      title={t('article')}
      actions={[
        isRepresentative && {
          label: t('edit'),
          icon: 'create-outline',
          onPress: () => navigation.replace('ArticleEdit', { articleId }),
        },
      ]}
    >
      <QueryContent query={articleQuery}>{(article) => <ArticleContent article={article} />}</QueryContent>
    </Screen>
  );
}
