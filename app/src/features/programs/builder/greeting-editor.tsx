import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../ui/form/field';
import { TextField } from '../../../ui/form/text-field';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { EntrySheet } from './entry-sheet';
import type { ProgramForm } from './form-values';

export function GreetingEditor({ form }: { form: ProgramForm }): ReactNode {
  const { t } = useTranslation('programs');
  const { control } = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const greeting = useWatch({ control, name: 'greeting' });
  const { errors } = useFormState({ control });

  return (
    <>
      <RowContainer onPress={() => setIsSheetOpen(true)}>
        <Row justify="space-between">
          <Text variant="subtitle">{t('greeting')}</Text>
          <Icon name="create-outline" color="accent" />
        </Row>
        <Text variant="caption" numberOfLines={2}>
          {greeting || t('builder.greetingHint')}
        </Text>
        <FieldError message={errors.greeting?.message} />
      </RowContainer>
      {isSheetOpen && (
        <EntrySheet title={t('greeting')} form={form} path="greeting" onClose={() => setIsSheetOpen(false)}>
          <TextField
            control={control}
            name="greeting"
            label={t('fields.greeting')}
            hint={t('fields.notesHint')}
            multiline
          />
        </EntrySheet>
      )}
    </>
  );
}
