import type { Program, ProgramSaveInput } from '@wind-band/contract/programs';
import { sql, type SelectQueryBuilder } from 'kysely';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';

function selectProgram(database: Database, concertId: string): SelectQueryBuilder<DB, 'program', Program> {
  return database
    .selectFrom('program')
    .select(['program.revision', 'greeting', 'items', 'members', 'showsMembersOnWeb', 'published', 'takedownReason'])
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

const HAS_CHANGES = sql<boolean>`
  (program.greeting, program.items, program.members, program.shows_members_on_web, program.published)
  <> (excluded.greeting, excluded.items, excluded.members, excluded.shows_members_on_web, excluded.published)`;

/** Returns the new revision, or undefined if the program already has these values. */
export function upsertProgram(
  database: Database,
  program: Omit<ProgramSaveInput, 'expectedRevision'>,
): Promise<{ revision: number } | undefined> {
  const values = { ...program, items: toJsonb(program.items), members: toJsonb(program.members) };
  return database
    .insertInto('program')
    .values(values)
    .onConflict((conflict) =>
      conflict
        .column('concertId')
        .doUpdateSet({ ...values, revision: sql`program.revision + 1` })
        .where(HAS_CHANGES),
    )
    .returning('revision')
    .executeTakeFirst();
}

export async function updateProgramState(
  database: Database,
  concertId: string,
  state: Partial<Pick<Program, 'published' | 'takedownReason'>>,
): Promise<void> {
  await database.updateTable('program').set(state).where('concertId', '=', concertId).execute();
}
