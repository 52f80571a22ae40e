import type { ServerContext } from '@wind-band/server/context';
import { insertAccount, insertAccounts, SAMPLE_ACCOUNTS } from './accounts';
import { insertArticles } from './articles';
import { insertColumns } from './columns';
import { insertCompetitions } from './competitions';
import { insertConcerts } from './concerts';
import { insertContributions } from './contributions';
import { insertFavorites } from './favorites';
import { insertGroupRepresentatives } from './group-representatives';
import { insertGroups } from './groups';
import { insertOrganizerConcert } from './organizer-concert';
import { insertPlans } from './plans';
import { createSample } from './sample';
import { insertSupportMessages } from './support-messages';
import { insertSurveys } from './surveys';
import { insertTickets } from './tickets';

/** Runs `insertData` in one transaction, unless the database already has a user. */
async function seedOnce(
  context: ServerContext,
  insertData: (context: ServerContext) => Promise<unknown>,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const existingUser = await transaction.selectFrom('appUser').select('id').limit(1).executeTakeFirst();
    if (existingUser === undefined) await insertData({ ...context, database: transaction });
  });
}

export function seedEditorOnly(serverContext: ServerContext): Promise<void> {
  return seedOnce(serverContext, ({ database }) => insertAccount(database, SAMPLE_ACCOUNTS.editor));
}

export function seedSampleData(serverContext: ServerContext): Promise<void> {
  return seedOnce(serverContext, async (context) => {
    const sample = createSample(context, await insertAccounts(context.database), await insertGroups(context.database));
    await insertCompetitions(sample);
    await insertFavorites(sample);
    await insertGroupRepresentatives(sample);
    await insertPlans(sample);
    await insertConcerts(sample);
    await insertContributions(sample);
    await insertArticles(sample);
    await insertColumns(sample);
    await insertSupportMessages(sample);
    await insertOrganizerConcert(sample);
    await insertTickets(sample);
    await insertSurveys(sample);
  });
}
