import type { Database } from '@wind-band/server/database/connection';
import { hashPassword } from '@wind-band/server/features/auth/password-hash';

export const SAMPLE_PASSWORD = 'windband-sample';

interface SampleAccount {
  email: string;
  displayName: string;
  isEditor?: boolean;
}

export const SAMPLE_ACCOUNTS = {
  fan: { email: 'fan@example.com', displayName: 'ホルンの母' },
  contributor: { email: 'contributor@example.com', displayName: 'チューバ吹き' },
  representative: { email: 'representative@example.com', displayName: '桜川高校 顧問' },
  organizer: { email: 'organizer@example.com', displayName: '定演実行委員' },
  editor: { email: 'editor@example.com', displayName: '編集部 佐藤', isEditor: true },
} satisfies Record<string, SampleAccount>;

export type SampleRole = keyof typeof SAMPLE_ACCOUNTS;

export async function insertAccount(database: Database, account: SampleAccount): Promise<string> {
  const values = { ...account, passwordHash: await hashPassword(SAMPLE_PASSWORD), termsAcceptedAt: new Date() };
  const { id } = await database.insertInto('appUser').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function insertAccounts(database: Database): Promise<Record<SampleRole, string>> {
  return {
    fan: await insertAccount(database, SAMPLE_ACCOUNTS.fan),
    contributor: await insertAccount(database, SAMPLE_ACCOUNTS.contributor),
    representative: await insertAccount(database, SAMPLE_ACCOUNTS.representative),
    organizer: await insertAccount(database, SAMPLE_ACCOUNTS.organizer),
    editor: await insertAccount(database, SAMPLE_ACCOUNTS.editor),
  };
}
