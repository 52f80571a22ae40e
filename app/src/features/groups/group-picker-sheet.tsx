import { GroupInput, type GroupSummary, type GroupType } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ChipBar } from '../../ui/chip';
import { FilterChip, PrefectureFilterChip } from '../../ui/filter-chip';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Footer } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { useIsEditor } from '../account/hooks';
import { BLANK_GROUP_VALUES, GroupCreationForm } from './group-creation-form';
import { useDescribeGroup, useGroupSearch, useGroupTypeOptions } from './hooks';

interface GroupPickerSheetProps {
  initialText?: string;
  initialPrefecture?: Prefecture;
  /** False hides an editor's New group button. */
  canCreate?: boolean;
  /** Prefills the form for a new group. It does not filter the search. */
  newGroupType?: GroupType;
  /** Runs while the sheet is open: iOS can drop a dialog that opens as a modal closes. False cancels the choice. */
  confirmSelection?: (group: GroupSummary) => Promise<boolean>;
  onSelect: (group: GroupSummary) => void;
  onClose: () => void;
}

/** Searches for a group and closes itself after a choice. An editor can also create the group in place. */
export function GroupPickerSheet({
  initialText = '',
  initialPrefecture,
  canCreate = true,
  newGroupType,
  confirmSelection,
  onSelect,
  onClose,
}: GroupPickerSheetProps): ReactNode {
  const { t } = useTranslation('groups');
  const describeGroup = useDescribeGroup();
  const typeOptions = useGroupTypeOptions();
  const isEditor = useIsEditor();
  const [text, setText] = useState(initialText);
  const [prefecture, setPrefecture] = useState(initialPrefecture);
  const [type, setType] = useState<GroupType>();
  const [isCreating, setIsCreating] = useState(false);
  const creationForm = useSchemaForm(GroupInput, BLANK_GROUP_VALUES);
  const { isDirty } = creationForm.formState;
  const groupsQuery = useGroupSearch({ text, prefecture, type });

  async function selectGroup(group: GroupSummary): Promise<void> {
    if (confirmSelection !== undefined && !(await confirmSelection(group))) return;
    onClose();
    onSelect(group);
  }

  function startCreation(): void {
    creationForm.reset({ ...BLANK_GROUP_VALUES, name: text, prefecture, type: type ?? newGroupType });
    setIsCreating(true);
  }

  // Both branches return a Sheet, so that React keeps one native modal open.
  if (isCreating) {
    return (
      <Sheet title={t('create')} height="full" isDirty={isDirty} onClose={() => setIsCreating(false)}>
        <GroupCreationForm form={creationForm} onCreated={(group) => void selectGroup(group)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('choose')} height="full" onClose={onClose}>
      <SearchField label={t('search')} initialText={text} onSearch={setText} autoFocus />
      <ChipBar>
        <PrefectureFilterChip value={prefecture} onChange={setPrefecture} />
        <FilterChip title={t('division')} options={typeOptions} value={type} onChange={setType} />
      </ChipBar>
      <PagedList
        query={groupsQuery}
        getKey={(group) => group.id}
        renderItem={(group) => (
          <ListRow title={group.name} subtitle={describeGroup(group)} onPress={() => selectGroup(group)} />
        )}
        emptyState={<EmptyState icon="search-outline" title={t('noMatch')} message={t('noMatchHint')} />}
      />
      {isEditor && canCreate && (
        <Footer>
          <Button variant="secondary" icon="add" label={t('create')} onPress={startCreation} />
        </Footer>
      )}
    </Sheet>
  );
}
