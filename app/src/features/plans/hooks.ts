import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@wind-band/contract/account';
import { getActivePlan, hasPlan, PLAN_PRODUCT_IDS, type PaidPlan, type Subscription } from '@wind-band/contract/plans';
import { useServices } from '../../services-context';
import { useAccount } from '../account/hooks';

const SIGNED_OUT_PLAN = { plan: 'free', planExpiresAt: null } as const;

/** The user's unexpired plan at the time that the account was last fetched. */
export function useActivePlan(): Plan {
  const { data: account, dataUpdatedAt } = useAccount();
  return getActivePlan(account ?? SIGNED_OUT_PLAN, new Date(dataUpdatedAt));
}

export function useHasPlan(minPlan: Plan): boolean {
  const { data: account, dataUpdatedAt } = useAccount();
  return hasPlan(account ?? SIGNED_OUT_PLAN, minPlan, new Date(dataUpdatedAt));
}

/** Needs a signed-in user. It is always refetched, because the subscription changes in the store's app. */
export function useSubscription(): UseQueryResult<Subscription> {
  const { api } = useServices();
  return useQuery(api.plans.getSubscription.queryOptions({ staleTime: 0 }));
}

export function useStorePrice(plan: PaidPlan): UseQueryResult<string> {
  const { purchases } = useServices();
  return useQuery({ queryKey: ['store-price', plan], queryFn: () => purchases.getPrice(PLAN_PRODUCT_IDS[plan]) });
}
