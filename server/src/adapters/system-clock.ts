import type { Clock } from '../ports/clock';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
