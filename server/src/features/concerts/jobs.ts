export const concertsJobs = [];
