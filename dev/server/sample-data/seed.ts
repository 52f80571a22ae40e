import type { ServerContext } from '@wind-band/server/context';
import { insertAccount, insertAccounts, SAMPLE_ACCOUNTS } from './accounts';
import { insertCompetitions } from './competitions';
import { insertFavorites } from './favorites';
import { insertGroups } from './groups';
import { createSample } from './sample';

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
    console.log('Creating the sample data...');
    const sample = createSample(context, await insertAccounts(context.database), await insertGroups(context.database));
    await insertCompetitions(sample);
    await insertFavorites(sample);
  });
}
