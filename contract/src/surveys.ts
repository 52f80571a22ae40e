export const SURVEYS_ERRORS = {} as const;

export const surveysContract = {};
