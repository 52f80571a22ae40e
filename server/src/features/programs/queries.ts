import type { Program, ProgramSaveInput } from '@wind-band/contract/programs';
import type { SelectQueryBuilder } from 'kysely';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';

function selectProgram(database: Database, concertId: string): SelectQueryBuilder<DB, 'program', Program> {
  return database
    .selectFrom('program')
    .select(['greeting', 'items', 'members', 'showsMembersOnWeb', 'published', 'takedownReason'])
    .where('concertId', '=', concertId)
    .$narrowType<Pick<Program, 'items' | 'members'>>();
}

export function findProgram(database: Database, concertId: string): Promise<Program | undefined> {
  return selectProgram(database, concertId).executeTakeFirst();
}

/** Returns the program only if both it and its concert are published. */
export function findPublishedProgram(database: Database, concertId: string): Promise<Program | undefined> {
  return selectProgram(database, concertId)
    .innerJoin('concert', 'concert.id', 'program.concertId')
    .where('published', '=', true)
    .where('concert.status', '=', 'published')
    .executeTakeFirst();
}

/** Like findProgram, and locks the row until the transaction ends. */
export function lockProgram(transaction: Database, concertId: string): Promise<Program | undefined> {
  return selectProgram(transaction, concertId).forUpdate().executeTakeFirst();
}

export async function upsertProgram(database: Database, input: ProgramSaveInput): Promise<void> {
  const values = { ...input, items: toJsonb(input.items), members: toJsonb(input.members) };
  await database
    .insertInto('program')
    .values(values)
    .onConflict((conflict) => conflict.column('concertId').doUpdateSet(values))
    .execute();
}

export async function updateProgramState(
  database: Database,
  concertId: string,
  state: Partial<Pick<Program, 'published' | 'takedownReason'>>,
): Promise<void> {
  await database.updateTable('program').set(state).where('concertId', '=', concertId).execute();
}
