import type { ArticleVisibility } from '@wind-band/contract/articles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

/** Says why readers cannot see a hidden article. */
export function VisibilityNotice({ article }: { article: ArticleVisibility }): ReactNode {
  const { t } = useTranslation('articles');
  if (article.isInReview) return <Notice message={t('inReviewNotice')} />;
  return article.isHidden && <Notice tone="danger" message={t('hiddenNotice')} />;
}
