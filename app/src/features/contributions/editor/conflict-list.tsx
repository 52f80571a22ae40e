import type { RowEdit } from '@wind-band/contract/row-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowContainer } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { RowEditRow } from '../row-edit-row';

export function ConflictList({ conflicts }: { conflicts: RowEdit[] }): ReactNode {
  const { t } = useTranslation('contributions');
  if (conflicts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('review.conflicts')} />
      <RowContainer background="accentSurface">
        <Text variant="caption" color="text">
          {t('review.conflictsHint')}
        </Text>
      </RowContainer>
      {conflicts.map((edit, editIndex) => (
        <RowEditRow key={editIndex} edit={edit} />
      ))}
    </>
  );
}
