import type { Sample } from './sample';

export async function insertSchools(sample: Sample): Promise<void> {}
