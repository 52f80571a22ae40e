import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { ModeratedContentList } from './moderated-content-list';

export function ModeratedContentScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={t('contentTitle')}>
      <ModeratedContentList />
    </Screen>
  );
}
