import type { RouterUtils } from '@orpc/tanstack-query';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@wind-band/contract/api';
import type { i18n } from 'i18next';
import { createContext, useContext } from 'react';
import type { RequestSender } from './api/request-sender';
import type { Store } from './api/state';
import type { AppDependencies } from './dependencies';

/** The entry point's dependencies and the long-lived objects built from them. */
export interface Services extends AppDependencies {
  api: RouterUtils<ApiClient>;
  i18n: i18n;
  queryClient: QueryClient;
  /** For routes outside the contract, such as uploads. */
  sendRequest: RequestSender;
  store: Store;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
