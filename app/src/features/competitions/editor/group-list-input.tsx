import type { GroupSummary, GroupType } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../ui/button';
import { FieldFrame } from '../../../ui/form/field';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { GroupPickerSheet } from '../../groups/group-picker-sheet';
import { useDescribeGroup } from '../../groups/hooks';

interface GroupListInputProps {
  groups: GroupSummary[];
  prefecture: Prefecture | undefined;
  newGroupType: GroupType | undefined;
  errorMessage: string | undefined;
  onChange: (groups: GroupSummary[]) => void;
}

/** The groups that a performance links to: one, or several for a joint band. */
export function GroupListInput({
  groups,
  prefecture,
  newGroupType,
  errorMessage,
  onChange,
}: GroupListInputProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'groups']);
  const describeGroup = useDescribeGroup();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const omitGroup = ({ id }: GroupSummary): GroupSummary[] => groups.filter((group) => group.id !== id);

  return (
    <FieldFrame label={t('rowFields.groupIds')} errorMessage={errorMessage}>
      {groups.map((group) => (
        <Row key={group.id}>
          <Column flex={1}>
            <Text variant="strong">{group.name}</Text>
            <Text variant="caption">{describeGroup(group)}</Text>
          </Column>
          <IconButton
            label={t('removeGroup', { name: group.name })}
            icon="close-circle-outline"
            onPress={() => onChange(omitGroup(group))}
          />
        </Row>
      ))}
      {groups.length === 0 ? (
        <Button variant="secondary" icon="search" label={t('groups:choose')} onPress={() => setIsPickerOpen(true)} />
      ) : (
        <Button variant="plain" icon="add" label={t('addJointGroup')} onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <GroupPickerSheet
          initialPrefecture={prefecture}
          newGroupType={newGroupType}
          onSelect={(group) => onChange([...omitGroup(group), group])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
