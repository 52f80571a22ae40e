export const RESULT_IMPORT_ERRORS = {} as const;

export const resultImportContract = {};
