export const supportMessagesJobs = [];
