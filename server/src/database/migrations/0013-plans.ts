export const plansMigration = `
`;
