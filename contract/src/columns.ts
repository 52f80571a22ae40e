export const COLUMNS_ERRORS = {} as const;

export const columnsContract = {};
