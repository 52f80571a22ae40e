export const TICKETS_ERRORS = {} as const;

export const ticketsContract = {};
