export const CONTRIBUTIONS_ERRORS = {} as const;

export const contributionsContract = {};
