export const concertsMigration = `
`;
