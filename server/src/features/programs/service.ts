import type { InstrumentSection, Program, ProgramSaveInput, PublicProgram } from '@wind-band/contract/programs';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { lockConcert } from '../concerts/queries';
import { enqueueUserMail } from '../notifications/user-mail';
import { requireActiveOrganizer, requireOrganizer } from '../organizers/access';
import { requireConsecutiveRevision } from '../organizers/revision';
import { buildTakedownMail } from './mails';
import { findProgram, findPublishedProgram, lockProgram, updateProgramState, upsertProgram } from './queries';

const EMPTY_PROGRAM: Program = {
  revision: 0,
  greeting: '',
  items: [],
  members: [],
  showsMembersOnWeb: false,
  published: false,
  takedownReason: null,
};

export async function findPublicProgram(database: Database, concertId: string): Promise<PublicProgram | null> {
  const program = await findPublishedProgram(database, concertId);
  if (program === undefined) return null;
  return { greeting: program.greeting, items: program.items, hasMembers: program.members.length > 0 };
}

export async function listPublishedMembers(database: Database, concertId: string): Promise<InstrumentSection[]> {
  const program = await findPublishedProgram(database, concertId);
  if (program === undefined) throw new ApiError('NOT_FOUND', `concertId=${concertId} has no published program`);
  return program.members;
}

export async function getOwnProgram(context: UserContext, concertId: string): Promise<Program> {
  await requireOrganizer(context, concertId);
  return (await findProgram(context.database, concertId)) ?? EMPTY_PROGRAM;
}

export async function saveProgram(context: UserContext, input: ProgramSaveInput): Promise<void> {
  await requireActiveOrganizer(context, input.concertId);
  if (input.published && !input.items.some((item) => item.kind === 'piece')) {
    throw new ApiError('PROGRAM_EMPTY', 'published=true needs at least one item with kind=piece');
  }

  await context.database.transaction().execute(async (transaction) => {
    const { takedownReason } = (await lockProgram(transaction, input.concertId)) ?? EMPTY_PROGRAM;
    if (input.published && takedownReason !== null) {
      throw new ApiError('PROGRAM_TAKEN_DOWN', `an editor has taken down the program of concertId=${input.concertId}`);
    }

    const { expectedRevision, ...values } = input;
    const changedProgram = await upsertProgram(transaction, values);
    if (changedProgram !== undefined) requireConsecutiveRevision(expectedRevision, changedProgram.revision);
  });
}

export async function unpublishProgram(context: UserContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  await updateProgramState(context.database, concertId, { published: false });
}

export async function takeDownProgram(database: Database, concertId: string, reason: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { title, organizerId } = await lockConcert(transaction, concertId);
    const program = await lockProgram(transaction, concertId);
    if (program === undefined || organizerId === null) {
      throw new ApiError('NOT_FOUND', `concertId=${concertId} has no program`);
    }
    if (program.takedownReason !== null) return;

    await updateProgramState(transaction, concertId, { published: false, takedownReason: reason });
    await enqueueUserMail(transaction, organizerId, buildTakedownMail(title, reason));
  });
}
