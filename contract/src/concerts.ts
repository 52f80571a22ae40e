export const CONCERTS_ERRORS = {} as const;

export const concertsContract = {};
