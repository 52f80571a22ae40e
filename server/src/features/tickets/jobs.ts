export const ticketsJobs = [];
