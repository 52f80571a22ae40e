import { useMutation } from '@tanstack/react-query';
import { WordInput, type WordList } from '@wind-band/contract/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { FormSheet } from '../../ui/form/form-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

interface AddWordSheetProps {
  list: WordList;
  initialWord: string;
  onClose: () => void;
}

export function AddWordSheet({ list, initialWord, onClose }: AddWordSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api, dialogs } = useServices();
  const form = useSchemaForm(WordInput, { list, word: initialWord });
  const addWord = useMutation(
    api.moderation.addWord.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'personal' },
      onSuccess() {
        onClose();
        dialogs.showToast(t('added'));
      },
    }),
  );

  return (
    <FormSheet
      title={t(`addTitles.${list}`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('add')}
          error={addWord.error}
          isPending={addWord.isPending}
          onPress={form.handleSubmit((input) => addWord.mutate(input))}
        />
      }
    >
      <TextField
        control={form.control}
        name="word"
        label={t('word')}
        hint={t(`listHints.${list}`)}
        autoCapitalize="none"
        autoFocus
      />
    </FormSheet>
  );
}
