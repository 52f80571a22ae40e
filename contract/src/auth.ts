import { oc } from '@orpc/contract';
import { DisplayName } from './account';
import { HalfWidthText, Id, Locale, NoContent } from './fields';
import { type } from './schema';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const CODE_LIFETIME_MINUTES = 10;

export const AUTH_ERRORS = { INVALID_CREDENTIALS: 400, INVALID_CODE: 400 } as const;

// Unlike string.email, this accepts the consecutive and trailing dots of old docomo and au addresses.
const EMAIL_PATTERN = /^[\w.+'/?=-]+@[a-z\d-]+(?:\.[a-z\d-]+)+$/;

export const Email = HalfWidthText.pipe((text) => text.toLowerCase()).to(
  type(EMAIL_PATTERN).atMostLength(MAX_EMAIL_LENGTH),
);
export const EmailCode = HalfWidthText.to(/^\d{6}$/);
const NewPassword = type(`${MIN_PASSWORD_LENGTH} <= string <= ${MAX_PASSWORD_LENGTH}`);

export const Session = type({ token: 'string', userId: Id, isGuest: 'boolean' });
export type Session = typeof Session.infer;

/** Identifies one request for an emailed code. The code is valid only together with this id. */
export const Challenge = type({ challengeId: Id });
export type Challenge = typeof Challenge.infer;

export const SignUpInput = type({
  email: Email,
  displayName: DisplayName,
  /** Null or empty for an account that signs in by emailed code only. */
  password: type('string | null')
    .pipe((password) => (password === '' ? null : password))
    .to(NewPassword.or('null')),
  acceptsTerms: type('boolean').pipe((isAccepted) => isAccepted, type('true')),
  locale: Locale,
});
export type SignUpInput = typeof SignUpInput.infer;

export const PasswordSignInInput = type({ email: Email, password: `1 <= string <= ${MAX_PASSWORD_LENGTH}` });
export type PasswordSignInInput = typeof PasswordSignInInput.infer;

export const CodeRequestInput = type({ email: Email, locale: Locale });
export type CodeRequestInput = typeof CodeRequestInput.infer;

export const PasswordResetInput = type({ email: Email, password: NewPassword, locale: Locale });
export type PasswordResetInput = typeof PasswordResetInput.infer;

export const CodeVerificationInput = type({ challengeId: Id, code: EmailCode });
export type CodeVerificationInput = typeof CodeVerificationInput.infer;

export const authContract = {
  createGuest: oc.route({ method: 'POST', path: '/auth/guest' }).output(Session),
  signUp: oc.route({ method: 'POST', path: '/auth/sign-up' }).input(SignUpInput).output(Challenge),
  signInWithPassword: oc.route({ method: 'POST', path: '/auth/sign-in' }).input(PasswordSignInInput).output(Session),
  requestSignInCode: oc.route({ method: 'POST', path: '/auth/sign-in-code' }).input(CodeRequestInput).output(Challenge),
  requestPasswordReset: oc
    .route({ method: 'POST', path: '/auth/password-reset' })
    .input(PasswordResetInput)
    .output(Challenge),
  resendCode: oc.route({ method: 'POST', path: '/auth/resend-code' }).input(Challenge).output(NoContent),
  verifyCode: oc.route({ method: 'POST', path: '/auth/verify-code' }).input(CodeVerificationInput).output(Session),
  signOut: oc.route({ method: 'POST', path: '/auth/sign-out' }).output(NoContent),
};
