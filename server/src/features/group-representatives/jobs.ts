export const groupRepresentativesJobs = [];
