export const contributionsMigration = `
`;
