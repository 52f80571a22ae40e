export const ORGANIZERS_ERRORS = {} as const;

export const organizersContract = {};
