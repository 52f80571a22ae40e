export const piecesMigration = `
`;
