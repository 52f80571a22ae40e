import { formatCredits, MAX_PROGRAM_ITEM_COUNT, type ProgramItem } from '@wind-band/contract/programs';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { SectionHeader } from '../../../ui/section-header';
import { EntryRow } from './entry-row';
import type { ProgramForm } from './form-values';
import { GreetingEditor } from './greeting-editor';
import { ItemSheet } from './list-entry-sheets';

export function ItemListEditor({ form, header }: { form: ProgramForm; header: ReactNode }): ReactNode {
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
            {header}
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
