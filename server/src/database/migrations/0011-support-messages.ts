export const supportMessagesMigration = `
`;
