import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(isDone: () => boolean | Promise<boolean>, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`condition still false after timeoutMs=${timeoutMs}: ${isDone}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
