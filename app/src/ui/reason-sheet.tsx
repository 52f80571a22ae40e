import { Text } from '@wind-band/contract/fields';
import { type } from '@wind-band/contract/schema';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from './form/form-sheet';
import { SubmitButton } from './form/submit-button';
import { TextField } from './form/text-field';
import { useSchemaForm } from './form/use-schema-form';

interface ReasonSheetProps {
  title: string;
  hint: string;
  maxLength: number;
  submitLabel: string;
  /** The error of the mutation that `onSubmit` starts. */
  error: Error | null;
  isPending: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks an editor why they reject or remove something. */
export function ReasonSheet({
  title,
  hint,
  maxLength,
  submitLabel,
  error,
  isPending,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const schema = useMemo(() => type({ reason: Text.to(type('string > 0').atMostLength(maxLength)) }), [maxLength]);
  const form = useSchemaForm(schema, { reason: '' });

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
          onPress={form.handleSubmit(({ reason }) => onSubmit(reason))}
        />
      }
    >
      <TextField control={form.control} name="reason" label={t('reason')} hint={hint} multiline />
    </FormSheet>
  );
}
