import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../server/src/db/connections';
import { SetupError } from './setup-error';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/open_house';

const NO_SUCH_DATABASE = '3D000';

const nameOf = (url: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = `/${name}`;
  return renamed.href;
}

async function runOnce(url: string, statement: string): Promise<void> {
  const pool = createPool(url);
  try {
    await pool.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(url).host} (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/open_house`,
      { cause: code },
    );
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runOnce(url, 'select');
  } catch (error) {
    if ((error as SetupError).cause !== NO_SUCH_DATABASE) throw error;
    await runOnce(withName(url, 'postgres'), `create database ${nameOf(url)}`);
  }
}

/** A new database beside DATABASE_URL's, empty or copied from a template. Gives its URL. */
export async function createScratchDatabase(templateUrl?: string): Promise<string> {
  const url = withName(DATABASE_URL, `open_house_test_${randomUUID().slice(0, 8)}`);
  const copying = templateUrl ? `template ${nameOf(templateUrl)}` : '';
  await runOnce(withName(url, 'postgres'), `create database ${nameOf(url)} ${copying}`);
  return url;
}

export function dropDatabase(url: string): Promise<void> {
  return runOnce(withName(url, 'postgres'), `drop database if exists ${nameOf(url)} with (force)`);
}
