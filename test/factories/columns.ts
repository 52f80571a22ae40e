import { randomUUID } from 'node:crypto';
import type { ColumnSaveInput } from '@wind-band/contract/columns';
import { buildRichText } from '@wind-band/contract/rich-text';
import { saveColumn } from '@wind-band/server/features/columns/service';
import type { TestServer } from '../server/test-server';

type ColumnValues = Partial<ColumnSaveInput> & { text?: string };

/** Publishes a column for partLeader whose body is `text`. Returns the input that saves it again. */
export async function createColumn(
  server: TestServer,
  { text = '息を深く吸いましょう。', ...values }: ColumnValues = {},
) {
  const input: ColumnSaveInput = {
    columnId: randomUUID(),
    expectedRevision: 0,
    title: '本番前の30分',
    minPlan: 'partLeader',
    status: 'published',
    body: buildRichText(text),
    ...values,
  };
  await saveColumn(server.context, input);
  await server.waitForJobs();
  return { ...input, expectedRevision: input.expectedRevision + 1 };
}
