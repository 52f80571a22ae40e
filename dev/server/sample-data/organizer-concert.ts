import type { Sample } from './sample';

export async function insertOrganizerConcert(sample: Sample): Promise<void> {}
