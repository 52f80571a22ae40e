import { JWT } from 'google-auth-library';
import type { ServiceAccount } from '../production-settings';
import { PUSH_REQUEST_TIMEOUT_MS } from './platform-push-sender';

/** Returns a function that gives a current OAuth access token for FCM. The library caches and renews it. */
export function createFcmTokenSource(serviceAccount: ServiceAccount): () => Promise<string> {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      timeout: PUSH_REQUEST_TIMEOUT_MS,
      // The library would ignore the key file's token_uri.
      fetchImplementation: (_url, init) => fetch(serviceAccount.token_uri, init),
    },
  });

  return async () => {
    const { token } = await client.getAccessToken();
    if (!token) throw new Error('the OAuth response has no access_token');
    return token;
  };
}
