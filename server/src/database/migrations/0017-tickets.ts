export const ticketsMigration = `
`;
