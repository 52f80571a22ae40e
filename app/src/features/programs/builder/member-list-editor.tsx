import { MAX_INSTRUMENT_COUNT } from '@wind-band/contract/programs';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { SwitchField } from '../../../ui/form/choice-fields';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { RowContainer } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { EntryRow } from './entry-row';
import { toInstrumentSection, toSectionFormInput, type ProgramForm } from './form-values';
import { SectionSheet } from './list-entry-sheets';
import { splitNames } from './member-list-parser';
import { MemberPasteSheet } from './member-paste-sheet';

export function MemberListEditor({ form }: { form: ProgramForm }): ReactNode {
  const { t } = useTranslation('programs');
  const { control } = form;
  const { append, move, remove, replace } = useFieldArray({ control, name: 'members' });
  const members = useWatch({ control, name: 'members' });
  const { errors } = useFormState({ control });
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const memberCount = members.flatMap((section) => splitNames(section.names)).length;

  function addSection(): void {
    setOpenIndex(members.length);
    append({ instrument: '', names: '' }, { shouldFocus: false });
  }

  function deleteSection(index: number): void {
    setOpenIndex(null);
    remove(index);
  }

  return (
    <>
      <List
        items={members}
        getKey={(_section, index) => String(index)}
        renderItem={(section, { index }) => (
          <EntryRow
            title={section.instrument}
            subtitle={joinDetails(splitNames(section.names))}
            hasError={errors.members?.[index] !== undefined}
            index={index}
            entryCount={members.length}
            onEdit={() => setOpenIndex(index)}
            onMove={move}
          />
        )}
        header={
          <>
            <RowContainer>
              <SwitchField
                control={control}
                name="showsMembersOnWeb"
                label={t('fields.showsMembersOnWeb')}
                hint={t('fields.showsMembersOnWebHint')}
              />
            </RowContainer>
            <SectionHeader title={t('builder.memberCount', { memberCount })} />
          </>
        }
        footer={
          <Column gap="sm" padding="lg">
            <Button
              variant="secondary"
              icon="clipboard-outline"
              label={t('paste.title')}
              onPress={() => setIsPasting(true)}
            />
            <Button
              variant="plain"
              icon="add"
              label={t('builder.addInstrument')}
              isDisabled={members.length >= MAX_INSTRUMENT_COUNT}
              onPress={addSection}
            />
          </Column>
        }
      />
      {openIndex !== null && (
        <SectionSheet
          form={form}
          index={openIndex}
          onDelete={() => deleteSection(openIndex)}
          onClose={() => setOpenIndex(null)}
        />
      )}
      {isPasting && (
        <MemberPasteSheet
          members={members.map(toInstrumentSection)}
          onChange={(sections) => replace(sections.map(toSectionFormInput))}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}
