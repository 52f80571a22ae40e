import type { Sample } from './sample';

export async function insertColumns(sample: Sample): Promise<void> {}
