export const columnsMigration = `
`;
