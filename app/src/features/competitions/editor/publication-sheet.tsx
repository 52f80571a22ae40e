import type { PublicationPreview } from '@wind-band/contract/competitions';
import type { Outcome } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { PerformanceChangeRow } from './performance-change-row';

interface PublicationSheetProps {
  competitions: { performances: Outcome[] }[];
  preview: PublicationPreview;
  /** Names what is published, where the form has that out of view. */
  summary?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** A pending row among awarded ones is often left over from a running order, and keeps the competition awaiting results. */
function countLeftoverRows(competitions: { performances: Outcome[] }[]): number {
  return competitions
    .filter(({ performances }) => performances.some(({ award }) => award !== 'pending' && award !== 'none'))
    .flatMap(({ performances }) => performances)
    .filter(({ award, awardLabel }) => award === 'pending' && awardLabel === null).length;
}

export function PublicationSheet({
  competitions,
  preview,
  summary,
  onConfirm,
  onClose,
}: PublicationSheetProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const leftoverCount = countLeftoverRows(competitions);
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
            {summary !== undefined && <Text variant="strong">{summary}</Text>}
            <Notice message={t('followerCount', { count: preview.followerCount })} />
            {leftoverCount > 0 && <Notice message={t('pendingRows', { count: leftoverCount })} />}
            {preview.isCorrection && <Notice tone="danger" message={t('correctionWarning')} />}
          </Column>
        }
        emptyState={<EmptyState icon="checkmark-circle-outline" title={t('noRowChanges')} />}
      />
    </Sheet>
  );
}
