import type { Sample } from './sample';

export async function insertPlans(sample: Sample): Promise<void> {}
