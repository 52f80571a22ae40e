export const SUPPORT_MESSAGES_ERRORS = {} as const;

export const supportMessagesContract = {};
