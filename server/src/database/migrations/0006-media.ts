export const mediaMigration = `
`;
