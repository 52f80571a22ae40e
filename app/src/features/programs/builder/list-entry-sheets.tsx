import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/text-field';
import { EntrySheet } from './entry-sheet';
import type { ProgramForm } from './form-values';

interface ListEntrySheetProps {
  form: ProgramForm;
  index: number;
  onDelete: () => void;
  onClose: () => void;
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function ItemSheet({ index, ...sheet }: ListEntrySheetProps): ReactNode {
  const { t } = useTranslation('programs');
  const { control } = sheet.form;
  const path = `items.${index}` as const;
  const { kind, title, composer, arranger, notes } = useWatch({ control, name: path });

  return (
    <EntrySheet
      {...sheet}
      title={t(`builder.kinds.${kind}`)}
      path={path}
      isBlank={[title, composer, arranger, notes].every(isBlank)}
    >
      {kind === 'part' ? (
        <TextField
          control={control}
          name={`${path}.title`}
          label={t('fields.partTitle')}
          hint={t('fields.partTitleHint')}
        />
      ) : (
        <>
          <TextField control={control} name={`${path}.title`} label={t('fields.pieceTitle')} />
          <TextField control={control} name={`${path}.composer`} label={t('fields.composer')} />
          <TextField control={control} name={`${path}.arranger`} label={t('fields.arranger')} />
        </>
      )}
      <TextField
        control={control}
        name={`${path}.notes`}
        label={t('fields.notes')}
        hint={t('fields.notesHint')}
        multiline
      />
    </EntrySheet>
  );
}

export function SectionSheet({ index, ...sheet }: ListEntrySheetProps): ReactNode {
  const { t } = useTranslation('programs');
  const { control } = sheet.form;
  const path = `members.${index}` as const;
  const { instrument, names } = useWatch({ control, name: path });

  return (
    <EntrySheet {...sheet} title={t('members')} path={path} isBlank={[instrument, names].every(isBlank)}>
      <TextField control={control} name={`${path}.instrument`} label={t('fields.instrument')} />
      <TextField
        control={control}
        name={`${path}.names`}
        label={t('fields.names')}
        hint={t('fields.namesHint')}
        multiline
      />
    </EntrySheet>
  );
}
