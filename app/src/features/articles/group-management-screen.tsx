import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { useDraftList } from '../../ui/form/draft-storage';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { Footer, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { useGroup } from '../groups/hooks';
import { getArticleDraftName } from './article-form';
import { ArticleRow } from './article-row';

function ManagementHeader({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation(['articles', 'groupRepresentatives']);
  const navigation = useStackNavigation();
  const group = useGroup(groupId).data;

  return (
    <>
      <Masthead title={group?.name ?? ''} />
      <ListRow
        icon="create-outline"
        title={t('groupRepresentatives:editProfile')}
        onPress={() => navigation.navigate('GroupProfileEdit', { groupId })}
      />
      <ListRow
        icon="eye-outline"
        title={t('openGroup')}
        onPress={() => navigation.navigate('GroupPage', { groupId, tab: 'about' })}
      />
      <SectionHeader title={t('articles')} />
    </>
  );
}

/** A representative's view of their group: the profile and all its articles, drafts included. */
export function GroupManagementScreen({ navigation, route }: ScreenProps<'GroupManagement'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation('articles');
  const { api } = useServices();
  const articlesQuery = useInfiniteQuery(
    api.articles.listForRepresentative.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ groupId, cursor }),
    }),
  );
  const hasUnsavedArticle = useDraftList(getArticleDraftName(groupId)).size > 0;
  useRefetchOnFocus();

  return (
    <Screen title={t('manage')}>
      <PagedList
        query={articlesQuery}
        header={<ManagementHeader groupId={groupId} />}
        getKey={(article) => article.id}
        renderItem={(article) => (
          <ArticleRow article={article} onPress={() => navigation.navigate('ArticleEdit', { articleId: article.id })} />
        )}
        emptyState={<EmptyState icon="newspaper-outline" title={t('empty')} message={t('emptyHint')} />}
      />
      <Footer>
        <Button
          icon={hasUnsavedArticle ? 'create-outline' : 'add'}
          label={t(hasUnsavedArticle ? 'resume' : 'create')}
          onPress={() => navigation.navigate('ArticleCreation', { groupId })}
        />
      </Footer>
    </Screen>
  );
}
