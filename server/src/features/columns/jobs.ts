export const columnsJobs = [];
