import { getContractRouter, isContractProcedure } from '@orpc/contract';
import type { QueryKey } from '@tanstack/react-query';
import { apiContract } from '@wind-band/contract/api';
import { PUBLIC_PATH_PREFIX } from '@wind-band/contract/route';

interface KeyedQuery {
  queryKey: QueryKey;
}

/** The first element of an oRPC query key is the procedure's position in the contract: ['groups', 'get']. */
function findRoutePath({ queryKey: [procedurePath] }: KeyedQuery): string | undefined {
  if (!Array.isArray(procedurePath)) return undefined;
  const procedure = getContractRouter(apiContract, procedurePath.map(String));
  return isContractProcedure(procedure) ? procedure['~orpc'].route.path : undefined;
}

/** False for a query of device state, such as a permission. */
export function isServerQuery(query: KeyedQuery): boolean {
  return findRoutePath(query) !== undefined;
}

export function isPersonalQuery(query: KeyedQuery): boolean {
  return findRoutePath(query)?.startsWith(PUBLIC_PATH_PREFIX) === false;
}
