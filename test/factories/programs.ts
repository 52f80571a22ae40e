import type { ProgramItem, ProgramSaveInput } from '@wind-band/contract/programs';
import type { TestOrganizer } from './organizers';

export function buildProgramItem(values: Partial<ProgramItem> = {}): ProgramItem {
  return { kind: 'piece', title: '吹奏楽のための第1組曲', composer: 'ホルスト', arranger: '', notes: '', ...values };
}

/** Saves the program of the organizer's concert, published by default. */
export async function saveProgram(organizer: TestOrganizer, values: Partial<ProgramSaveInput> = {}): Promise<void> {
  const { client, concertId } = organizer;
  await client.programs.save({
    concertId,
    expectedRevision: (await client.programs.get({ concertId })).revision,
    greeting: '',
    items: [buildProgramItem()],
    members: [{ instrument: 'フルート', names: ['山田 花子'] }],
    showsMembersOnWeb: false,
    published: true,
    ...values,
  });
}
