import {
  InstrumentSection,
  MAX_INSTRUMENT_COUNT,
  MemberNames,
  ProgramFields,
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

/** ProgramFields, with each instrument's names as the text of one field. */
export const ProgramFormValues = ProgramFields.merge({
  members: SectionFormValues.array().atMostLength(MAX_INSTRUMENT_COUNT),
});
type ProgramFormInput = typeof ProgramFormValues.inferIn;

export type ProgramForm = UseFormReturn<ProgramFormInput, unknown, ProgramFields>;

export function toSectionFormInput({ instrument, names }: InstrumentSection): SectionFormInput {
  return { instrument, names: names.join('\n') };
}

export function toInstrumentSection({ instrument, names }: SectionFormInput): InstrumentSection {
  return { instrument: instrument.trim(), names: splitNames(names) };
}

export function toProgramFormInput({ greeting, items, members, showsMembersOnWeb }: Program): ProgramFormInput {
  return { greeting, items, members: members.map(toSectionFormInput), showsMembersOnWeb };
}
