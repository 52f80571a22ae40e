import { ConcertInput, type Concert, type ConcertSubmission } from '@wind-band/contract/concerts';
import { GroupSummary } from '@wind-band/contract/groups';
import { type } from '@wind-band/contract/schema';
import type { DefaultValues } from 'react-hook-form';
import { FormImage } from '../../media/form-image';

export type StoredConcert = Concert | ConcertSubmission;

/**
 * ConcertInput with the group and the flyer themselves, which the form shows, in place of their ids. `baseConcert` is
 * what the form was filled from, so that a restored draft still tells which fields its author edited.
 */
export const ConcertFormValues = ConcertInput.omit('expectedRevision', 'groupId', 'flyerMediaId').merge({
  baseConcert: type('object').as<StoredConcert>().or('null'),
  group: GroupSummary.or('null'),
  flyers: FormImage.array().atMostLength(1),
});
export type ConcertFormValues = typeof ConcertFormValues.infer;
export type ConcertFormInput = typeof ConcertFormValues.inferIn;

export function toConcertFormValues(
  concertId: string,
  concert?: StoredConcert | null,
): DefaultValues<ConcertFormInput> {
  return {
    concertId,
    baseConcert: concert ?? null,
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

/** Returns the values of `latestConcert`, except for the fields that the user edited. */
export function rebaseConcertFormValues(
  values: ConcertFormInput,
  latestConcert: StoredConcert,
): DefaultValues<ConcertFormInput> {
  const baseValues: Record<string, unknown> = toConcertFormValues(values.concertId, values.baseConcert);
  const editedEntries = Object.entries(values).filter(
    ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[fieldName]),
  );
  return { ...toConcertFormValues(values.concertId, latestConcert), ...Object.fromEntries(editedEntries) };
}

/** `flyerIds` is the result of uploading `values.flyers`. */
export function toConcertSaveInput(values: ConcertFormValues, flyerIds: string[]): ConcertInput {
  const { baseConcert, group, flyers, ...fields } = values;
  return {
    ...fields,
    expectedRevision: baseConcert?.revision ?? 0,
    groupId: group?.id ?? null,
    flyerMediaId: flyerIds[0] ?? null,
  };
}
