export const moderationMigration = `
`;
