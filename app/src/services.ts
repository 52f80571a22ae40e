import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { createStore } from 'jotai';
import { createApiClient } from './api/client';
import { getErrorCode } from './api/errors';
import { createQueryClient } from './api/query-client';
import { createRequestSender } from './api/request-sender';
import { connectSession } from './api/session';
import type { AppDependencies } from './dependencies';
import { createI18n } from './i18n/create-i18n';
import type { Services } from './services-context';

export function createServices(dependencies: AppDependencies): Services {
  const store = createStore();
  const i18n = createI18n(dependencies.getLocale());
  const sendRequest = createRequestSender(dependencies, store);
  const queryClient = createQueryClient(store, (error) =>
    dependencies.dialogs.showAlert(i18n.t(getErrorCode(error), { ns: 'errors' })),
  );
  const api = createTanstackQueryUtils(createApiClient(dependencies.serverUrl, sendRequest));
  connectSession(store, dependencies.sessionStorage, queryClient);

  return { ...dependencies, api, i18n, queryClient, sendRequest, store };
}
