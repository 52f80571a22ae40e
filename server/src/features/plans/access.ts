import type { Plan } from '@wind-band/contract/account';
import { hasPlan } from '@wind-band/contract/plans';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';

export function requirePlan({ user, clock }: Pick<UserContext, 'user' | 'clock'>, minPlan: Plan): void {
  if (!hasPlan(user, minPlan, clock.getCurrentTime())) {
    throw new ApiError(
      'PLAN_REQUIRED',
      `the user has plan=${user.plan} with planExpiresAt=${user.planExpiresAt}, expected an unexpired ${minPlan}`,
    );
  }
}
