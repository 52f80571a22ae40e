import type { Sample } from './sample';

export async function insertSurveys(sample: Sample): Promise<void> {}
