import { Command } from 'commander';

export const previewResultsCommand = new Command('preview-results');
