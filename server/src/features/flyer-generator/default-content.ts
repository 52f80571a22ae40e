import type { FlyerContent } from '@wind-band/contract/flyer-generator';
import type { ProgramItem } from '@wind-band/contract/programs';
import type { Database } from '../../database/connection';
import { getConcert } from '../concerts/queries';
import { findProgram } from '../programs/queries';

function joinLines(text: string): string {
  return text.replaceAll('\n', ' ');
}

function formatPiece({ title, composer }: ProgramItem): string {
  return joinLines(composer === '' ? title : `${title}／${composer}`);
}

/** Fills a flyer from the concert and its program. */
export async function getDefaultContent(database: Database, concertId: string): Promise<FlyerContent> {
  const concert = await getConcert(database, concertId);
  const program = await findProgram(database, concertId);
  const pieces = program?.items.filter((item) => item.kind === 'piece') ?? [];
  return {
    groupName: joinLines(concert.group?.name ?? ''),
    title: joinLines(concert.title),
    subtitle: '',
    date: concert.date,
    doorsTime: null,
    startTime: concert.startTime,
    venue: joinLines(concert.venue),
    admissionNote: joinLines(concert.admissionNote),
    pieces: pieces.map(formatPiece).join('\n'),
    note: '',
  };
}
