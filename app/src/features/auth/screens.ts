import type { ScreenRegistry } from '../../navigation/types';
import { CodeRequestScreen } from './code-request-screen';
import { CodeVerificationScreen } from './code-verification-screen';
import { PasswordResetScreen } from './password-reset-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

declare global {
  interface ScreenParameters {
    SignIn: undefined;
    SignUp: { email: string };
    CodeRequest: { email: string };
    PasswordReset: { email: string };
    CodeVerification: { email: string; challengeId: string };
  }
}

export const authScreens = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  CodeRequest: { component: CodeRequestScreen },
  PasswordReset: { component: PasswordResetScreen },
  CodeVerification: { component: CodeVerificationScreen },
} satisfies Partial<ScreenRegistry>;
