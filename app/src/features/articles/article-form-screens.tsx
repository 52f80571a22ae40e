import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ArticleForm } from './article-form';

export function ArticleCreationScreen({ route }: ScreenProps<'ArticleCreation'>): ReactNode {
  const { t } = useTranslation('articles');
  return (
    <Screen title={t('create')}>
      <ArticleForm groupId={route.params.groupId} />
    </Screen>
  );
}

export function ArticleEditScreen({ route }: ScreenProps<'ArticleEdit'>): ReactNode {
  const { t } = useTranslation('articles');
  const { api } = useServices();
  const articleQuery = useQuery(api.articles.getForRepresentative.queryOptions({ input: route.params, staleTime: 0 }));

  return (
    <Screen title={t('edit')}>
      <FreshQueryContent query={articleQuery}>
        {(article) => <ArticleForm groupId={article.group.id} article={article} />}
      </FreshQueryContent>
    </Screen>
  );
}
