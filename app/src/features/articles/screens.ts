import type { ScreenRegistry } from '../../navigation/types';
import { ArticleCreationScreen, ArticleEditScreen } from './article-form-screens';
import { ArticleScreen } from './article-screen';
import { GroupManagementScreen } from './group-management-screen';

declare global {
  interface ScreenParameters {
    Article: { articleId: string };
    ArticleCreation: { groupId: string };
    ArticleEdit: { articleId: string };
    GroupManagement: { groupId: string };
  }
}

export const articlesScreens = {
  Article: { component: ArticleScreen },
  ArticleCreation: { component: ArticleCreationScreen },
  ArticleEdit: { component: ArticleEditScreen },
  GroupManagement: { component: GroupManagementScreen },
} satisfies Partial<ScreenRegistry>;
