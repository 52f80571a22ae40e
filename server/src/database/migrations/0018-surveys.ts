export const surveysMigration = `
`;
