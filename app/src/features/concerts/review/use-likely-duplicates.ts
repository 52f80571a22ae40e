import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Concert } from '@wind-band/contract/concerts';
import { useWatch, type Control } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../../services-context';
import type { ConcertFormInput } from '../form/form-values';

/** Returns the listed concerts that resemble what the form holds. There are none until it has a date. */
export function useLikelyDuplicates(control: Control<ConcertFormInput, unknown, unknown>): Concert[] {
  const { api } = useServices();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const [concertId, date, group, title, venue] = useWatch({
    control,
    name: ['concertId', 'date', 'group', 'title', 'venue'],
  });

  const { data = [] } = useQuery(
    api.concerts.listDuplicates.queryOptions({
      input: { concertId, date, title, venue, groupId: group?.id },
      // A list that appeared during typing would push the focused field under the keyboard.
      enabled: date !== '' && !isTyping,
      placeholderData: keepPreviousData,
    }),
  );
  return data;
}
