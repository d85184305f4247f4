import { getSqlState, unwrapQueryError } from '../database/queries.js';

const CONNECTION_ADVICE = 'Check DATABASE_URL in the environment or in server/.env.';
const MIGRATION_ADVICE = 'Run the command "migrate" first.';
const RETRY_ADVICE = 'Nothing was saved. Run the command again.';

const ADVICE_BY_SQL_STATE: Record<string, string> = {
  '23505': RETRY_ADVICE, // unique_violation: a user created the record during an import
  '28000': CONNECTION_ADVICE, // invalid_authorization_specification
  '28P01': CONNECTION_ADVICE, // invalid_password
  '3D000': `Create it with createdb. ${CONNECTION_ADVICE}`, // invalid_catalog_name
  '40P01': RETRY_ADVICE, // deadlock_detected
  '42703': MIGRATION_ADVICE, // undefined_column
  '42P01': MIGRATION_ADVICE, // undefined_table
};

/** Returns a message without a stack trace or query parameters, which may hold a password hash. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return String(cause);

  const sqlState = getSqlState(cause);
  if (sqlState)
    return `PostgreSQL: ${cause.message}. ${ADVICE_BY_SQL_STATE[sqlState] ?? ''}`.trim();

  const { code, path } = cause as NodeJS.ErrnoException;
  if (code === 'ECONNREFUSED' || code === 'ENOTFOUND') {
    return `Cannot connect to PostgreSQL (${code}). ${CONNECTION_ADVICE}`;
  }
  if (code === 'EISDIR') return 'The path is a directory. Name a file.';
  return code === 'ENOENT' && path ? `No such file or directory: ${path}` : cause.message;
}
