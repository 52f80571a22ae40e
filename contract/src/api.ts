import type { ContractRouterClient } from '@orpc/contract';
import { accountContract } from './account';
import { authContract } from './auth';
import { competitionsContract } from './competitions';
import { favoritesContract } from './favorites';
import { groupsContract } from './groups';
import { notificationsContract } from './notifications';

export const apiContract = {
  account: accountContract,
  auth: authContract,
  competitions: competitionsContract,
  favorites: favoritesContract,
  groups: groupsContract,
  notifications: notificationsContract,
};

export type ApiClient = ContractRouterClient<typeof apiContract>;
