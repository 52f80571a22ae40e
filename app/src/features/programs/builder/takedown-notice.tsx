import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';

export function TakedownNotice({ reason }: { reason: string | null }): ReactNode {
  const { t } = useTranslation('programs');
  if (reason === null) return null;

  return (
    <Column padding="lg">
      <Notice tone="danger" message={t('takedown.notice', { reason })} />
    </Column>
  );
}
