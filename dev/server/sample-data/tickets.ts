import type { Sample } from './sample';

export async function insertTickets(sample: Sample): Promise<void> {}
