export const groupRepresentativesMigration = `
`;
