import type { Plan } from '@wind-band/contract/account';
import { hasPlan } from '@wind-band/contract/plans';
import { useAccount } from '../account/hooks';

/** Whether the user had an unexpired plan of at least `minPlan` when the account was last fetched. */
export function useHasPlan(minPlan: Plan): boolean {
  const { data: account, dataUpdatedAt } = useAccount();
  return hasPlan(account ?? { plan: 'free', planExpiresAt: null }, minPlan, new Date(dataUpdatedAt));
}
