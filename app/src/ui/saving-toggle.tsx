import { useMutation, type QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services-context';
import { Toggle } from './list-row';

interface SavingToggleProps {
  label: string;
  value: boolean;
  /** The key of the query that `value` comes from. */
  queryKey: QueryKey;
  isDisabled: boolean;
  saveValue: (value: boolean) => Promise<void>;
}

/** A switch that saves at once. It shows the new value until the query has it, and returns to the old one on failure. */
export function SavingToggle({ label, value, queryKey, isDisabled, saveValue }: SavingToggleProps): ReactNode {
  const { queryClient } = useServices();
  const saveToggle = useMutation({ mutationFn: saveValue, onSuccess: () => refreshQueries(queryClient, { queryKey }) });

  return (
    <Toggle
      label={label}
      value={saveToggle.isPending ? saveToggle.variables : value}
      isDisabled={isDisabled || saveToggle.isPending}
      onChange={(newValue) => saveToggle.mutate(newValue)}
    />
  );
}
