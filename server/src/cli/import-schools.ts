import { Command } from 'commander';

export const importSchoolsCommand = new Command('import-schools');
