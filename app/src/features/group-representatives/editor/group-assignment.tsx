import type { GroupSummary } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { GroupPickerSheet } from '../../groups/group-picker-sheet';

interface GroupAssignmentProps {
  unlistedGroup: Omit<GroupSummary, 'id'>;
  assignedGroup: GroupSummary | undefined;
  onChange: (assignedGroup: GroupSummary | undefined) => void;
}

/** Lets the editor choose a listed group for an applicant who did not find it. */
export function GroupAssignment({ unlistedGroup, assignedGroup, onChange }: GroupAssignmentProps): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const [isPicking, setIsPicking] = useState(false);

  if (assignedGroup !== undefined) {
    return (
      <Column gap="xs">
        <Notice message={t('review.assigned', { group: assignedGroup.name })} />
        <Button variant="plain" label={t('review.unassign')} onPress={() => onChange(undefined)} />
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <Notice message={t('review.unlisted')} />
      <Button variant="plain" icon="search-outline" label={t('review.assign')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <GroupPickerSheet
          initialText={unlistedGroup.name}
          initialPrefecture={unlistedGroup.prefecture}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
