import { ConcertSaveInput, type Concert, type ConcertSubmission } from '@wind-band/contract/concerts';
import { GroupSummary } from '@wind-band/contract/groups';
import type { DefaultValues } from 'react-hook-form';
import { FormImage } from '../../media/form-image';

/** ConcertSaveInput with the group and the flyer themselves, which the form shows, in place of their ids. */
export const ConcertFormValues = ConcertSaveInput.omit('groupId', 'flyerMediaId').merge({
  group: GroupSummary.or('null'),
  flyers: FormImage.array().atMostLength(1),
});
export type ConcertFormValues = typeof ConcertFormValues.infer;
export type ConcertFormInput = typeof ConcertFormValues.inferIn;

export function toConcertFormValues(
  concertId: string,
  concert?: Concert | ConcertSubmission,
): DefaultValues<ConcertFormInput> {
  return {
    concertId,
    group: concert?.group ?? null,
    title: concert?.title ?? '',
    type: concert?.type ?? 'regular',
    date: concert?.date ?? '',
    startTime: concert?.startTime ?? null,
    venue: concert?.venue ?? '',
    prefecture: concert?.prefecture ?? undefined,
    admissionNote: concert?.admissionNote ?? '',
    flyers: concert?.flyer ? [concert.flyer] : [],
  };
}

/** `flyerIds` is the result of uploading `values.flyers`. */
export function toConcertSaveInput(values: ConcertFormValues, flyerIds: string[]): ConcertSaveInput {
  const { group, flyers, ...fields } = values;
  return { ...fields, groupId: group?.id ?? null, flyerMediaId: flyerIds[0] ?? null };
}
