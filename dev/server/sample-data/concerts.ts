import type { Sample } from './sample';

export async function insertConcerts(sample: Sample): Promise<void> {}
