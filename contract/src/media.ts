export const MEDIA_ERRORS = {} as const;

export const mediaContract = {};
