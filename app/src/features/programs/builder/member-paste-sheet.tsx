import { MAX_INSTRUMENT_COUNT, MAX_MEMBER_PASTE_LENGTH, type InstrumentSection } from '@wind-band/contract/programs';
import { type } from '@wind-band/contract/schema';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { useConfirmDiscard } from '../../../ui/use-confirm';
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
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, setError } = useSchemaForm(PasteFormValues, { text: '' });
  const hasText = useWatch({ control, name: 'text' }) !== '';

  const addMembers = handleSubmit(({ text }) => {
    const sections = mergeSections([...members, ...parseMemberList(text)]);
    if (sections.length > MAX_INSTRUMENT_COUNT) return setError('text', { message: t('paste.tooManyInstruments') });
    onChange(sections);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!hasText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('paste.title')}
      onClose={requestClose}
      footer={<Button label={t('paste.add')} onPress={addMembers} />}
    >
      <SheetBody>
        <TextField
          control={control}
          name="text"
          label={t('paste.label')}
          hint={t('paste.hint')}
          placeholder={t('paste.example')}
          multiline
        />
      </SheetBody>
    </Sheet>
  );
}
