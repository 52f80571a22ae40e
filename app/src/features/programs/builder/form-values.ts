import {
  InstrumentSection,
  MAX_INSTRUMENT_COUNT,
  MemberNames,
  ProgramSaveInput,
  type Program,
} from '@wind-band/contract/programs';
import { type } from '@wind-band/contract/schema';
import type { UseFormReturn } from 'react-hook-form';
import { splitNames } from './member-list-parser';

// Checked as a whole, so that the error of any one name belongs to the field that holds them all.
const NamesText = type('string')
  .pipe(splitNames)
  .narrow((names) => !(MemberNames(names) instanceof type.errors));

const SectionFormValues = InstrumentSection.merge({ names: NamesText });
type SectionFormInput = typeof SectionFormValues.inferIn;

/** Holds each instrument's names as the text of one field. */
export const ProgramFormValues = ProgramSaveInput.omit('concertId', 'published').merge({
  members: SectionFormValues.array().atMostLength(MAX_INSTRUMENT_COUNT),
});
type ProgramFormInput = typeof ProgramFormValues.inferIn;

export type ProgramForm = UseFormReturn<ProgramFormInput, unknown, typeof ProgramFormValues.infer>;

export function toSectionFormInput({ instrument, names }: InstrumentSection): SectionFormInput {
  return { instrument, names: names.join('\n') };
}

export function toInstrumentSection({ instrument, names }: SectionFormInput): InstrumentSection {
  return { instrument: instrument.trim(), names: splitNames(names) };
}

export function toProgramFormInput(program: Program): ProgramFormInput {
  const { revision, greeting, items, members, showsMembersOnWeb } = program;
  return { expectedRevision: revision, greeting, items, members: members.map(toSectionFormInput), showsMembersOnWeb };
}
