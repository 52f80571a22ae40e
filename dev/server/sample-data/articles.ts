import type { Sample } from './sample';

export async function insertArticles(sample: Sample): Promise<void> {}
