export const GROUP_REPRESENTATIVES_ERRORS = {} as const;

export const groupRepresentativesContract = {};
