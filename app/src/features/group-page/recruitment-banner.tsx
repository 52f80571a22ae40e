import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/types';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useGroupArticles } from '../articles/hooks';
import { useBlockedUserIds } from '../moderation/hooks';

/** Leads to the group's latest recruitment article, if it has one. */
export function RecruitmentBanner({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation('groupPage');
  const navigation = useStackNavigation();
  const blockedUserIds = useBlockedUserIds();
  const articles = useGroupArticles(groupId, 'recruitment').data?.pages[0]?.items;
  const article = articles?.find(({ author }) => !blockedUserIds.has(author.id));
  if (article === undefined) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Article', { articleId: article.id })} style={styles.button}>
      <Row gap="md" background="accentSurface" style={styles.banner}>
        <Icon name="megaphone-outline" color="accent" />
        <Column flex={1}>
          <Text variant="label" color="accent">
            {t('recruiting')}
          </Text>
          <Text variant="caption" color="text" numberOfLines={2}>
            {article.title}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', marginTop: SPACING.xs },
  banner: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: CORNER_RADIUS },
});
