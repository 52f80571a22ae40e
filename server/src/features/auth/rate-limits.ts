import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';

export const CODE_REQUESTS_PER_EMAIL: RateLimit = {
  name: 'code_requests_per_email',
  maxCount: 10,
  windowSeconds: HOUR_SECONDS,
};
export const CODE_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'code_attempts_per_email',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};
export const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'password_attempts_per_email',
  maxCount: 10,
  windowSeconds: HOUR_SECONDS / 4,
};

// A whole hall or mobile carrier can share one IP address, so these limits are far higher.
export const SIGN_IN_REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'sign_in_requests_per_address',
  maxCount: 2000,
  windowSeconds: HOUR_SECONDS,
};
export const GUESTS_PER_ADDRESS: RateLimit = {
  name: 'guests_per_address',
  maxCount: 5000,
  windowSeconds: HOUR_SECONDS,
};
