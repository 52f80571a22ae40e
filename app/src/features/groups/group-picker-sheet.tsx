import { GroupInput, type GroupSummary, type GroupType } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ChipBar } from '../../ui/chip';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Footer } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useIsEditor } from '../account/hooks';
import { BLANK_GROUP_VALUES, GroupCreationForm } from './group-creation-form';
import { GroupFilterChips } from './group-filter-chips';
import { GroupSearchResults } from './group-search-results';
import type { GroupFilters } from './hooks';

interface GroupPickerSheetProps {
  title?: string;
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
  title,
  initialText = '',
  initialPrefecture,
  canCreate = true,
  newGroupType,
  confirmSelection,
  onSelect,
  onClose,
}: GroupPickerSheetProps): ReactNode {
  const { t } = useTranslation('groups');
  const isEditor = useIsEditor();
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState<GroupFilters>({ prefecture: initialPrefecture });
  const [isCreating, setIsCreating] = useState(false);
  const creationForm = useSchemaForm(GroupInput, BLANK_GROUP_VALUES);
  const { isDirty } = creationForm.formState;

  async function selectGroup(group: GroupSummary): Promise<void> {
    if (confirmSelection !== undefined && !(await confirmSelection(group))) return;
    onClose();
    onSelect(group);
  }

  function startCreation(): void {
    const { prefecture, type = newGroupType } = filters;
    creationForm.reset({ ...BLANK_GROUP_VALUES, name: text, prefecture, type });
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
    <Sheet title={title ?? t('choose')} height="full" onClose={onClose}>
      <SearchField label={t('search')} initialText={text} onSearch={setText} autoFocus />
      <ChipBar>
        <GroupFilterChips filters={filters} onChange={setFilters} />
      </ChipBar>
      <GroupSearchResults text={text} filters={filters} onClearFilters={() => setFilters({})} onSelect={selectGroup} />
      {isEditor && canCreate && (
        <Footer>
          <Button variant="secondary" icon="add" label={t('create')} onPress={startCreation} />
        </Footer>
      )}
    </Sheet>
  );
}
