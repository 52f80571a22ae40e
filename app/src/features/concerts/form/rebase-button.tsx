import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getErrorCode } from '../../../api/errors';
import { MergeChangesButton } from '../../../ui/form/conflict-buttons';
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
  async function rebaseForm(): Promise<void> {
    const latestConcert = await fetchConcert({ concertId: form.getValues('concertId') });
    form.reset(rebaseConcertFormValues(form.getValues(), latestConcert), { keepDefaultValues: true });
  }
  if (getErrorCode(saveMutation.error) !== 'CONCERT_REVISION_STALE') return null;

  return <MergeChangesButton resolveConflict={rebaseForm} onResolved={saveMutation.reset} />;
}
