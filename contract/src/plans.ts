export const PLANS_ERRORS = {} as const;

export const plansContract = {};
