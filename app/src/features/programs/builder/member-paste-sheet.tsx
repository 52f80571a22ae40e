import { MAX_INSTRUMENT_COUNT, MAX_MEMBER_PASTE_LENGTH, type InstrumentSection } from '@wind-band/contract/programs';
import { type } from '@wind-band/contract/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { mergeSections, parseMemberList } from './member-list-parser';

const PasteFormValues = type({ text: `1 <= string <= ${MAX_MEMBER_PASTE_LENGTH}` });

interface MemberPasteSheetProps {
  members: InstrumentSection[];
  /** Receives `members` with the pasted names added. */
  onChange: (members: InstrumentSection[]) => void;
  onClose: () => void;
}

export function MemberPasteSheet({ members, onChange, onClose }: MemberPasteSheetProps): ReactNode {
  const { t } = useTranslation('programs');
  const { control, formState, handleSubmit, setError } = useSchemaForm(PasteFormValues, { text: '' });

  const addMembers = handleSubmit(({ text }) => {
    const sections = mergeSections([...members, ...parseMemberList(text)]);
    if (sections.length > MAX_INSTRUMENT_COUNT) return setError('text', { message: t('paste.tooManyInstruments') });
    onChange(sections);
    onClose();
  });

  return (
    <FormSheet
      title={t('paste.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('paste.add')} onPress={addMembers} />}
    >
      <TextField
        control={control}
        name="text"
        label={t('paste.label')}
        hint={t('paste.hint')}
        placeholder={t('paste.example')}
        multiline
      />
    </FormSheet>
  );
}
