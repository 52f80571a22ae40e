import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { ServerConfig } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Flyer, RenderedFlyer } from './rendering/render-flyer';

const RENDER_TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const MAX_QUEUE_LENGTH = 8;

// A small heap makes V8 collect garbage early, which keeps the process below 400 MB for the longest text.
const HEAP_ARGUMENTS = ['--max-old-space-size=200', '--max-semi-space-size=2'];

const queuedRenders = new Set<Promise<RenderedFlyer>>();

async function runRenderer(nodeArguments: string[], flyer: Flyer): Promise<RenderedFlyer> {
  const execution = promisify(execFile)(process.execPath, [...HEAP_ARGUMENTS, ...nodeArguments], {
    timeout: RENDER_TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const { stdin } = execution.child;
  const [{ stdout }] = await Promise.all([execution, stdin && pipeline([JSON.stringify(flyer)], stdin)]);
  return JSON.parse(stdout) as RenderedFlyer;
}

/**
 * Renders in a child process, one flyer at a time. In the server's process, typesetting would block the event loop
 * and its memory would never be released.
 */
export async function renderInChildProcess(config: ServerConfig, flyer: Flyer): Promise<RenderedFlyer> {
  if (queuedRenders.size >= MAX_QUEUE_LENGTH) {
    throw new ApiError('RATE_LIMITED', `${MAX_QUEUE_LENGTH} flyers are already queued for rendering`);
  }
  const render = Promise.allSettled(queuedRenders).then(() => runRenderer(config.flyerRendererArguments, flyer));
  queuedRenders.add(render);
  try {
    return await render;
  } finally {
    queuedRenders.delete(render);
  }
}
