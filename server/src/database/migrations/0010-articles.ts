export const articlesMigration = `
`;
