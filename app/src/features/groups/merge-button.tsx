import { useMutation } from '@tanstack/react-query';
import type { GroupSummary } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/use-confirm';
import { GroupPickerSheet } from './group-picker-sheet';

/** Lets an editor choose a duplicate and merge it into `group`, which remains. */
export function MergeButton({ group }: { group: GroupSummary }): ReactNode {
  const { t } = useTranslation('groups');
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mergeGroups = useMutation(
    api.groups.merge.mutationOptions({ onSuccess: () => dialogs.showToast(t('merge.done')) }),
  );

  async function confirmMerge(duplicate: GroupSummary): Promise<boolean> {
    if (duplicate.id === group.id) {
      dialogs.showAlert(t('errors.SAME_GROUP'));
      return false;
    }
    return confirmAction({
      title: t('merge.confirmTitle', { duplicate: duplicate.name, name: group.name }),
      message: t('merge.confirmMessage'),
      confirmLabel: t('merge.submit'),
      isDestructive: true,
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="git-merge-outline"
        label={t('merge.choose')}
        isPending={mergeGroups.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <GroupPickerSheet
          title={t('merge.pickerTitle')}
          initialPrefecture={group.prefecture}
          canCreate={false}
          confirmSelection={confirmMerge}
          onSelect={(duplicate) => mergeGroups.mutate({ groupId: group.id, duplicateGroupId: duplicate.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
