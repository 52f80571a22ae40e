import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import { Button } from '../../../ui/button';
import {
  rebaseConcertFormValues,
  type ConcertFormInput,
  type ConcertFormValues,
  type StoredConcert,
} from './form-values';

interface RebaseButtonProps {
  form: UseFormReturn<ConcertFormInput, unknown, ConcertFormValues>;
  saveMutation: { error: Error | null; reset: () => void };
  fetchConcert: (input: { concertId: string }) => Promise<StoredConcert>;
}

/** Appears when `saveMutation` failed with CONCERT_REVISION_STALE, and moves the user's edits onto the latest revision. */
export function RebaseButton({ form, saveMutation, fetchConcert }: RebaseButtonProps): ReactNode {
  const { t } = useTranslation('concerts');
  const rebaseForm = useMutation({
    meta: { invalidates: 'personal' },
    mutationFn: () => fetchConcert({ concertId: form.getValues('concertId') }),
    onSuccess(latestConcert) {
      form.reset(rebaseConcertFormValues(form.getValues(), latestConcert), { keepDefaultValues: true });
      saveMutation.reset();
    },
  });
  if (getErrorCode(saveMutation.error) !== 'CONCERT_REVISION_STALE') return null;

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('editor.loadChanges')}
      isPending={rebaseForm.isPending}
      onPress={() => rebaseForm.mutate()}
    />
  );
}
