export const PROGRAMS_ERRORS = {} as const;

export const programsContract = {};
