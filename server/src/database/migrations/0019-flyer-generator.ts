export const flyerGeneratorMigration = `
`;
