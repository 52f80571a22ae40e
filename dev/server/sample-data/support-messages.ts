import type { Sample } from './sample';

export async function insertSupportMessages(sample: Sample): Promise<void> {}
