import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import type { RendererName, UserContext } from '../context';
import { ApiError } from '../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../http/rate-limiter';

const RENDER_TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
export const MAX_QUEUE_LENGTH = 8;

const RENDERS_PER_USER: RateLimit = { name: 'renders_per_user', maxCount: 120, windowSeconds: HOUR_SECONDS };

// A small heap makes V8 collect garbage early, which keeps the process below 400 MB for the longest text.
// For such small collections, helper threads cost more CPU time than they save.
const HEAP_ARGUMENTS = ['--max-old-space-size=200', '--max-semi-space-size=2', '--single-threaded-gc'];

const limitConcurrency = pLimit(1);

async function runRenderer(nodeArguments: string[], input: object): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [...HEAP_ARGUMENTS, ...nodeArguments], {
    encoding: 'buffer',
    timeout: RENDER_TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const { stdin } = execution.child;
  const [{ stdout }] = await Promise.all([execution, stdin && pipeline([JSON.stringify(input)], stdin)]);
  return stdout;
}

/**
 * Passes `input` as JSON to a renderer's process and returns its output. One such process runs at a time. In the
 * server's own process, rendering would block the event loop and its memory would never be released.
 */
export async function renderInChildProcess(
  context: UserContext,
  rendererName: RendererName,
  input: object,
): Promise<Buffer> {
  await context.rateLimiter.consume(RENDERS_PER_USER, context.user.id);
  if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH) {
    throw new ApiError('RATE_LIMITED', `${MAX_QUEUE_LENGTH} documents are already queued for rendering`);
  }
  return limitConcurrency(runRenderer, context.config.getRendererArguments(rendererName), input);
}
