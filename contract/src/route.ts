export const API_PREFIX = '/api/v1';

/** Routes under this path take no token and return nothing personal, so their responses can be cached and shared. */
export const PUBLIC_PATH_PREFIX = '/public/';

/** The longest that the server's response cache and a CDN together can hold a public response. */
export const MAX_PUBLIC_RESPONSE_AGE_MS = 2000;

export const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
