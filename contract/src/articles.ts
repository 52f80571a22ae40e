export const ARTICLES_ERRORS = {} as const;

export const articlesContract = {};
