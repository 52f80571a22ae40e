import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useIsEditor } from '../account/hooks';
import { ArticleRow } from '../articles/article-row';
import { useGroupArticles } from '../articles/hooks';
import { useOwnApplications } from '../group-representatives/hooks';
import { useBlockedUserIds } from '../moderation/hooks';

function RepresentativeAction({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation(['groupRepresentatives', 'articles']);
  const navigation = useStackNavigation();
  const applications = useOwnApplications().data ?? [];
  const statuses = applications.filter((application) => application.groupId === groupId).map(({ status }) => status);

  if (statuses.includes('pending')) return <Notice message={t('underReview')} />;
  return statuses.includes('approved') ? (
    <Button
      variant="secondary"
      icon="settings-outline"
      label={t('articles:manage')}
      onPress={() => navigation.navigate('GroupManagement', { groupId })}
    />
  ) : (
    <Button
      variant="plain"
      icon="id-card-outline"
      label={t('apply')}
      onPress={() => navigation.navigate('RepresentativeApplication', { groupId })}
    />
  );
}

function GroupProfile({ group: { id: groupId, intro } }: { group: Group }): ReactNode {
  const { t } = useTranslation(['groupPage', 'groupRepresentatives']);
  const navigation = useStackNavigation();
  const isEditor = useIsEditor();

  return (
    <Column gap="sm" padding="lg" style={{ paddingBottom: 0 }}>
      {intro === null ? <Text variant="caption">{t('noIntro')}</Text> : <Text selectable>{intro}</Text>}
      <RepresentativeAction groupId={groupId} />
      {isEditor && (
        <Button
          variant="plain"
          icon="create-outline"
          label={t('groupRepresentatives:editProfile')}
          onPress={() => navigation.navigate('GroupProfileEdit', { groupId })}
        />
      )}
    </Column>
  );
}

/** A group's profile, followed by its articles, newest first. */
export function GroupAboutList({ group, header }: { group: Group; header: ReactElement }): ReactNode {
  const { t } = useTranslation(['groupPage', 'articles']);
  const navigation = useStackNavigation();
  const articlesQuery = useGroupArticles(group.id);
  const blockedUserIds = useBlockedUserIds();

  return (
    <PagedList
      query={articlesQuery}
      filterItem={(article) => !blockedUserIds.has(article.author.id)}
      header={
        <>
          {header}
          <GroupProfile group={group} />
          <SectionHeader title={t('articles:articles')} />
        </>
      }
      getKey={(article) => article.id}
      renderItem={(article) => (
        <ArticleRow article={article} onPress={() => navigation.navigate('Article', { articleId: article.id })} />
      )}
      emptyState={<EmptyState icon="newspaper-outline" title={t('articles:empty')} message={t('noArticlesHint')} />}
    />
  );
}
