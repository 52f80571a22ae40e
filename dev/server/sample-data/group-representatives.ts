import type { Sample } from './sample';

export async function insertGroupRepresentatives(sample: Sample): Promise<void> {}
