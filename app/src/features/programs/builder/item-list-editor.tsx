import { formatCredits, MAX_PROGRAM_ITEM_COUNT, type ProgramItem } from '@wind-band/contract/programs';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { SectionHeader } from '../../../ui/section-header';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';
import type { ProgramForm } from './form-values';
import { GreetingEditor } from './greeting-editor';

interface ItemSheetProps {
  form: ProgramForm;
  index: number;
  onDelete: () => void;
  onClose: () => void;
}

function ItemSheet({ form: { control, getValues, trigger }, index, onDelete, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation('programs');
  const path = `items.${index}` as const;
  const { kind } = getValues(path);

  function closeOrDeleteIfBlank(): void {
    const { title, composer, arranger, notes } = getValues(path);
    if ([title, composer, arranger, notes].every((text) => text.trim() === '')) onDelete();
    else onClose();
  }

  async function closeIfValid(): Promise<void> {
    if (await trigger(path)) onClose();
  }

  return (
    <EntrySheet
      title={t(`builder.kinds.${kind}`)}
      onDone={closeIfValid}
      onClose={closeOrDeleteIfBlank}
      onDelete={onDelete}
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

export function ItemListEditor({ form }: { form: ProgramForm }): ReactNode {
  const { t } = useTranslation(['programs', 'common']);
  const locale = useLocale();
  const { control } = form;
  const { append, move, remove } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  const { errors } = useFormState({ control });
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function addItem(kind: ProgramItem['kind']): void {
    setOpenIndex(items.length);
    append({ kind, title: '', composer: '', arranger: '', notes: '' }, { shouldFocus: false });
  }

  function deleteItem(index: number): void {
    setOpenIndex(null);
    remove(index);
  }

  return (
    <>
      <List
        items={items}
        getKey={(_item, index) => String(index)}
        renderItem={(item, { index }) => (
          <EntryRow
            title={item.title}
            subtitle={item.kind === 'part' ? item.notes : formatCredits(item, locale)}
            background={item.kind === 'part' ? 'accentSurface' : 'surface'}
            hasError={errors.items?.[index] !== undefined}
            index={index}
            entryCount={items.length}
            onEdit={() => setOpenIndex(index)}
            onMove={move}
          />
        )}
        header={
          <>
            <GreetingEditor form={form} />
            <SectionHeader title={t('builder.runningOrder')} />
          </>
        }
        footer={
          <Column gap="sm" padding="lg">
            {items.length < MAX_PROGRAM_ITEM_COUNT ? (
              <>
                <Button variant="secondary" icon="add" label={t('builder.addPiece')} onPress={() => addItem('piece')} />
                <Button variant="plain" icon="add" label={t('builder.addPart')} onPress={() => addItem('part')} />
              </>
            ) : (
              <Notice message={t('common:validation.maxCount', { limit: MAX_PROGRAM_ITEM_COUNT })} />
            )}
          </Column>
        }
      />
      {openIndex !== null && (
        <ItemSheet
          form={form}
          index={openIndex}
          onDelete={() => deleteItem(openIndex)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
