import { accountsMigration } from './0001-accounts';
import { groupsMigration } from './0002-groups';
import { competitionsMigration } from './0003-competitions';

/** The SQL of each migration, by name. A released migration is never edited; a change is a new entry. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accountsMigration,
  '0002-groups': groupsMigration,
  '0003-competitions': competitionsMigration,
};
