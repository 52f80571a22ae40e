export const organizersJobs = [];
