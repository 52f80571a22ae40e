export const contributionsJobs = [];
