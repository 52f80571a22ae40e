export const MODERATION_ERRORS = {} as const;

export const moderationContract = {};
