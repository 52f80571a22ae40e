import { apiContract } from '@wind-band/contract/api';
import { API_PREFIX } from '@wind-band/contract/route';
import { PLAIN_ROUTES } from '@wind-band/server/http/plain-routes';

export function listContractProcedures() {
  return Object.values(apiContract).flatMap((procedures) =>
    Object.values(procedures).map((procedure) => procedure['~orpc']),
  );
}

export function listPlainRoutes(): string[] {
  const routes = PLAIN_ROUTES.flatMap((router) => router.routes);
  return [...new Set(routes.map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`))];
}

/** Lists every route of the server as "METHOD /path/{parameter}". */
export function listRoutes(): string[] {
  const contractRoutes = listContractProcedures().map(({ route }) => `${route.method} ${API_PREFIX}${route.path}`);
  return [...contractRoutes, ...listPlainRoutes(), `GET ${API_PREFIX}/openapi.json`];
}
