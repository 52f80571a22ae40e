import type { PublicationPreview } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { EmptyState } from '../../../ui/states';
import { PerformanceChangeRow } from './performance-change-row';

interface PublicationSheetProps {
  preview: PublicationPreview;
  onConfirm: () => void;
  onClose: () => void;
}

export function PublicationSheet({ preview, onConfirm, onClose }: PublicationSheetProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  return (
    <Sheet
      title={t('previewTitle')}
      height="full"
      onClose={onClose}
      footer={
        <Button
          icon="megaphone-outline"
          label={preview.isCorrection ? t('publishCorrection') : t('publish')}
          onPress={onConfirm}
        />
      }
    >
      <List
        items={preview.changes}
        getKey={(change) => change.performanceId}
        renderItem={(change) => <PerformanceChangeRow change={change} />}
        header={
          <Column gap="sm" padding="lg">
            <Notice message={t('followerCount', { count: preview.followerCount })} />
            {preview.isCorrection && <Notice tone="danger" message={t('correctionWarning')} />}
          </Column>
        }
        emptyState={<EmptyState icon="checkmark-circle-outline" title={t('noRowChanges')} />}
      />
    </Sheet>
  );
}
