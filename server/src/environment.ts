import { config as loadDotenv } from 'dotenv';

/** Returns the process environment, completed by the file .env in the working directory. Empty values count as unset. */
export function readEnvironment(): Record<string, string | undefined> {
  loadDotenv({ quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}
