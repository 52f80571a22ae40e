export const organizersMigration = `
`;
