export const plansJobs = [];
