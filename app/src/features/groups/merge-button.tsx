import { useMutation } from '@tanstack/react-query';
import type { GroupSummary } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { GroupPickerSheet } from './group-picker-sheet';
import { useDescribeGroup } from './hooks';

/** Lets an editor choose a duplicate and merge it into `group`, which remains. */
export function MergeButton({ group }: { group: GroupSummary }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { api, dialogs } = useServices();
  const describeGroup = useDescribeGroup();
  const confirmAction = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [duplicate, setDuplicate] = useState<GroupSummary | null>(null);
  const mergeGroups = useMutation(
    api.groups.merge.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess() {
        setDuplicate(null);
        dialogs.showToast(t('merge.done'));
      },
    }),
  );

  function openPicker(): void {
    mergeGroups.reset();
    setIsPickerOpen(true);
  }

  async function confirmMerge({ id, name }: GroupSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('merge.confirmTitle', { duplicate: name, name: group.name }),
      message: t('merge.confirmMessage'),
      confirmLabel: t('merge.submit'),
      isDestructive: true,
    });
    if (isConfirmed) mergeGroups.mutate({ groupId: group.id, duplicateGroupId: id });
  }

  if (duplicate === null) {
    return (
      <>
        <Button variant="secondary" icon="git-merge-outline" label={t('merge.choose')} onPress={openPicker} />
        {isPickerOpen && (
          <GroupPickerSheet
            initialPrefecture={group.prefecture}
            onSelect={setDuplicate}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Column gap="sm" padding="md" background="accentSurface">
      <Text variant="label" color="accent">
        {t('merge.duplicate')}
      </Text>
      <Text variant="strong">{duplicate.name}</Text>
      <Text variant="caption">{describeGroup(duplicate)}</Text>
      <SubmitButton
        label={t('merge.submit')}
        error={mergeGroups.error}
        isPending={mergeGroups.isPending}
        onPress={() => confirmMerge(duplicate)}
        secondaryAction={{ label: t('common:cancel'), onPress: () => setDuplicate(null) }}
      />
    </Column>
  );
}
