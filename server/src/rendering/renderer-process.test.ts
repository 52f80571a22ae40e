import { createUser } from '../../../test/factories/users';
import { setUpTestServer } from '../../../test/server/test-server';
import { MAX_QUEUE_LENGTH, renderInChildProcess } from './renderer-process';

const RENDERER_SCRIPTS = { poster: 'process.stdin.pipe(process.stdout)', flyer: 'process.exit(1)' };

const server = setUpTestServer({ config: { getRendererArguments: (name) => ['--eval', RENDERER_SCRIPTS[name]] } });

async function createUserContext() {
  return { ...server.context, user: await createUser(server) };
}

test('refuses a document while one is rendered and the queue is full', async () => {
  // Without the rate limit's query, every request reaches the queue before the first process exits.
  const context = { ...(await createUserContext()), rateLimiter: { consume: async () => {} } };

  const results = await Promise.allSettled(
    Array.from({ length: MAX_QUEUE_LENGTH + 2 }, () => renderInChildProcess(context, 'poster', {})),
  );

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'RATE_LIMITED' } },
  ]);
});

test('renders the next document after a renderer exits with an error', async () => {
  const context = await createUserContext();
  await expect(renderInChildProcess(context, 'flyer', {})).rejects.toThrow();

  const output = await renderInChildProcess(context, 'poster', { title: '定期演奏会' });

  expect(output.toString()).toBe('{"title":"定期演奏会"}');
});
