export const programsMigration = `
`;
