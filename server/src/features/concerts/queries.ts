import type { Concert, ConcertFields, ConcertSubmission, FlyerInput } from '@wind-band/contract/concerts';
import type { GroupSummary } from '@wind-band/contract/groups';
import { sql, type NotNull, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { normalizeSearchText } from '../groups/search-text';
import { selectImage } from '../media/queries';

export type ConcertRow = Selectable<DB['concert']>;

type ConcertState = Pick<
  Updateable<DB['concert']>,
  'status' | 'rejectionReason' | 'notifiedAt' | 'flyerMediaId' | 'organizerId' | 'submittedBy'
>;

interface NewConcert extends ConcertFields {
  id: string;
  submittedBy: string | null;
  organizerId: string | null;
  createdAt: Date;
}

const CONCERT_COLUMNS = [
  'concert.id',
  'concert.title',
  'concert.type',
  'concert.date',
  'concert.startTime',
  'concert.venue',
  'concert.prefecture',
  'concert.admissionNote',
  'concert.status',
  'concert.revision',
  sql<boolean>`concert.organizer_id is not null`.as('hasOrganizer'),
  selectImage('concert.flyerMediaId').as('flyer'),
  sql<GroupSummary | null>`(
    select to_json(summary)
    from (select id, name, prefecture, municipality, type from band_group where id = concert.group_id) as summary
  )`.as('group'),
] as const;

function buildSearchText({ title, venue, prefecture }: ConcertFields): string {
  return [title, venue, prefecture].map(normalizeSearchText).join(' ');
}

/** Selects concerts of every status, except photographed flyers that no editor has transcribed. */
export function selectConcerts(database: Database): SelectQueryBuilder<DB, 'concert', Concert> {
  return database
    .selectFrom('concert')
    .select(CONCERT_COLUMNS)
    .where('concert.date', 'is not', null)
    .where('concert.prefecture', 'is not', null)
    .$narrowType<{ date: NotNull; prefecture: NotNull }>();
}

export function findConcert(database: Database, concertId: string): Promise<Concert | undefined> {
  return selectConcerts(database).where('concert.id', '=', concertId).executeTakeFirst();
}

/** Returns a concert of any status. Throws NOT_FOUND. */
export async function getConcert(database: Database, concertId: string): Promise<Concert> {
  const concert = await findConcert(database, concertId);
  if (concert === undefined) throw new ApiError('NOT_FOUND', `concertId=${concertId} does not exist`);
  return concert;
}

export async function getPublishedConcert(database: Database, concertId: string): Promise<Concert> {
  const concert = await findConcert(database, concertId);
  if (concert?.status !== 'published') throw new ApiError('NOT_FOUND', `concertId=${concertId} is not published`);
  return concert;
}

export function getConcertSubmission(database: Database, concertId: string): Promise<ConcertSubmission> {
  return database
    .selectFrom('concert')
    .leftJoin('appUser', 'appUser.id', 'concert.submittedBy')
    .select([...CONCERT_COLUMNS, 'appUser.displayName as submitterName', 'concert.createdAt'])
    .where('concert.id', '=', concertId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `concertId=${concertId} does not exist`));
}

/** Returns the concert's row, locked until the transaction ends. Throws NOT_FOUND. */
export function lockConcert(transaction: Database, concertId: string): Promise<ConcertRow> {
  return transaction
    .selectFrom('concert')
    .selectAll()
    .where('id', '=', concertId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `concertId=${concertId} does not exist`));
}

/** Inserts a concert with status `submitted`. Returns false, and changes nothing, if its id exists. */
export async function insertConcert(database: Database, concert: NewConcert): Promise<boolean> {
  const result = await database
    .insertInto('concert')
    .values({ ...concert, searchText: buildSearchText(concert) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Inserts a photographed flyer, or replaces it while it awaits review. Returns false if another concert has its id. */
export async function upsertFlyerConcert(
  database: Database,
  { concertId, ...flyer }: FlyerInput & { submittedBy: string; createdAt: Date },
): Promise<boolean> {
  const result = await database
    .insertInto('concert')
    .values({ ...flyer, id: concertId })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(flyer)
        .where('concert.status', '=', 'submitted')
        .where('concert.submittedBy', '=', flyer.submittedBy)
        .where('concert.organizerId', 'is', null),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateConcertFields(database: Database, concertId: string, fields: ConcertFields): Promise<void> {
  await database
    .updateTable('concert')
    .set({ ...fields, searchText: buildSearchText(fields) })
    .where('id', '=', concertId)
    .execute();
}

export async function updateConcertState(database: Database, concertId: string, state: ConcertState): Promise<void> {
  await database.updateTable('concert').set(state).where('id', '=', concertId).execute();
}

export async function deleteConcert(database: Database, concertId: string): Promise<void> {
  await database.deleteFrom('concert').where('id', '=', concertId).execute();
}

/** Deletes the submitted and rejected concerts that `userId` organizes or sent as a flyer. */
export async function deleteUnpublishedConcerts(transaction: Database, userId: string): Promise<void> {
  await transaction
    .deleteFrom('concert')
    .where((builder) => builder.fn.coalesce('organizerId', 'submittedBy'), '=', userId)
    .where('status', 'in', ['submitted', 'rejected'])
    .execute();
}
