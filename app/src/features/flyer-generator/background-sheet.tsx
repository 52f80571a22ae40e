import { useMutation } from '@tanstack/react-query';
import { BackgroundInput, FLYER_REQUEST_TIMEOUT_MS } from '@wind-band/contract/flyer-generator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { FormSheet } from '../../ui/form/form-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';

interface BackgroundSheetProps {
  concertId: string;
  remainingCount: number;
  onGenerated: (backgroundId: string) => void;
  onClose: () => void;
}

export function BackgroundSheet({ concertId, remainingCount, onGenerated, onClose }: BackgroundSheetProps): ReactNode {
  const { t } = useTranslation('flyerGenerator');
  const { api } = useServices();
  const form = useSchemaForm(BackgroundInput, { concertId, prompt: '' });
  const generateBackground = useMutation(
    api.flyerGenerator.generateBackground.mutationOptions({
      context: { timeoutMs: FLYER_REQUEST_TIMEOUT_MS },
      meta: { hasInlineError: true, invalidates: 'personal' },
      onSuccess(image) {
        onGenerated(image.id);
        onClose();
      },
    }),
  );

  return (
    <FormSheet
      title={t('background.open')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={generateBackground.isPending ? t('background.generating') : t('background.generate')}
          error={generateBackground.error}
          isDisabled={remainingCount === 0}
          isPending={generateBackground.isPending}
          onPress={form.handleSubmit((input) => generateBackground.mutate(input))}
        />
      }
    >
      <Notice message={t('background.disclosure')} />
      <TextField
        control={form.control}
        name="prompt"
        label={t('background.prompt')}
        placeholder={t('background.example')}
        hint={t('background.remaining', { remainingCount })}
        multiline
      />
    </FormSheet>
  );
}
