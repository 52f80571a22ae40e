import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { KeepOwnVersionButton, LoadLatestButton } from './conflict-buttons';
import { Row } from '../layout';

interface EditConflictActionsProps<Values extends { expectedRevision?: number }> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>;
  fetchSavedValues: () => Promise<Values>;
  onResolved: () => void;
}

/** After a save with a stale `expectedRevision`: loads the saved version into the form, or lets the next save replace it. */
export function EditConflictActions<Values extends { expectedRevision?: number }>({
  form,
  fetchSavedValues,
  onResolved,
}: EditConflictActionsProps<Values>): ReactNode {
  async function loadSavedVersion(): Promise<void> {
    form.reset(await fetchSavedValues());
  }

  async function keepOwnVersion(): Promise<void> {
    const { expectedRevision } = await fetchSavedValues();
    form.reset({ ...form.getValues(), expectedRevision }, { keepDefaultValues: true });
  }

  return (
    <Row wrap justify="center">
      <LoadLatestButton resolveConflict={loadSavedVersion} onResolved={onResolved} />
      <KeepOwnVersionButton resolveConflict={keepOwnVersion} onResolved={onResolved} />
    </Row>
  );
}
