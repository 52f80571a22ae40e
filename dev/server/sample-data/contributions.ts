import type { Sample } from './sample';

export async function insertContributions(sample: Sample): Promise<void> {}
