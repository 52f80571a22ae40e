import { Command } from 'commander';

export const importArchiveCommand = new Command('import-archive');
