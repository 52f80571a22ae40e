import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Concert } from '@wind-band/contract/concerts';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../../services-context';
import type { ConcertFormInput } from '../form/form-values';

const DEBOUNCE_MS = 300;

/** Returns the listed concerts that resemble what the form holds. There are none until it has a date. */
export function useLikelyDuplicates(control: Control<ConcertFormInput, unknown, unknown>): Concert[] {
  const { api } = useServices();
  const [concertId, date, group, title, venue] = useWatch({ control, name: ['concertId', 'date', 'group', 'title', 'venue'] });
  const [texts, setTexts] = useState({ title, venue });

  useEffect(() => {
    const timeout = setTimeout(() => setTexts({ title, venue }), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [title, venue]);

  const { data = [] } = useQuery(
    api.concerts.listDuplicates.queryOptions({
      input: { ...texts, concertId, date, groupId: group?.id },
      enabled: date !== '',
      placeholderData: keepPreviousData,
    }),
  );
  return data;
}
