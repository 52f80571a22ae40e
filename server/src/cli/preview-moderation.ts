import { Command } from 'commander';

export const previewModerationCommand = new Command('preview-moderation');
