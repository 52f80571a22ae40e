import { useMutation } from '@tanstack/react-query';
import { RejectionReason } from '@wind-band/contract/review';
import { type } from '@wind-band/contract/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from './form/form-sheet';
import { SubmitButton } from './form/submit-button';
import { TextField } from './form/text-field';
import { useSchemaForm } from './form/use-schema-form';

const ReasonFormValues = type({ reason: RejectionReason });

interface ReasonSheetProps {
  title: string;
  hint: string;
  submitLabel: string;
  submitReason: (reason: string) => Promise<void>;
  onSubmitted?: () => void;
  onClose: () => void;
}

/** Asks an editor why they reject or remove something. Closes itself once the reason is submitted. */
export function ReasonSheet({
  title,
  hint,
  submitLabel,
  submitReason,
  onSubmitted,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ReasonFormValues, { reason: '' });
  const { mutate, error, isPending } = useMutation({
    meta: { hasInlineError: true },
    mutationFn: submitReason,
    onSuccess() {
      onClose();
      onSubmitted?.();
    },
  });

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={submitLabel}
          error={error}
          isPending={isPending}
          onPress={form.handleSubmit(({ reason }) => mutate(reason))}
        />
      }
    >
      <TextField control={form.control} name="reason" label={t('reason')} hint={hint} multiline autoFocus />
    </FormSheet>
  );
}
