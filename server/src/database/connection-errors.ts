const UNREACHABLE_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];

// Connection exception, insufficient resources and operator intervention, which includes a statement timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)\w{3}$/;

// pg gives these errors no code.
const DROPPED_CONNECTION_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** Returns the SQLSTATE of a PostgreSQL error or the code of a system error, and '' for any other value. */
export function getSystemErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const code = getSystemErrorCode(error);
  return (
    UNREACHABLE_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    (error instanceof Error && DROPPED_CONNECTION_PATTERN.test(error.message))
  );
}

/** Returns one line for a failed command. For a database set-up error the line names the fix. */
export function describeCommandError(error: unknown, databaseUrl: string): string {
  const message = error instanceof Error ? error.message : String(error);
  if (!URL.canParse(databaseUrl)) return message;

  const { host, username, pathname } = new URL(databaseUrl);
  const code = getSystemErrorCode(error);
  if (isDatabaseUnavailableError(error)) {
    return `Cannot connect to PostgreSQL at ${host}: start the server, or set DATABASE_URL (see .env.example).`;
  }
  if (code === '28P01' || code === '28000' || message.startsWith('SASL')) {
    return `PostgreSQL rejected the login of user "${username}": set the user and password in DATABASE_URL (see .env.example).`;
  }
  if (code === '3D000') {
    return `Database "${pathname.slice(1)}" does not exist: create it, or correct DATABASE_URL.`;
  }
  if (code === '42P01') {
    return `Database "${pathname.slice(1)}" is not migrated: run "npm run admin -- migrate".`;
  }
  return message;
}
