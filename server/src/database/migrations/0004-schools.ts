export const schoolsMigration = `
`;
