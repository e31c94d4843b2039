import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { createPool } from '../server/src/db/connections';
import { SetupError } from './setup-error';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/open_house';

const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

const bareNameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));
const nameOf = (url: string): string => pg.escapeIdentifier(bareNameOf(url));

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = `/${name}`;
  return renamed.href;
}

async function runOnce<Row extends object>(url: string, statement: string): Promise<Row[]> {
  const pool = createPool(url);
  try {
    return (await pool.query<Row>(statement)).rows;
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
  const family = templateUrl ? bareNameOf(templateUrl) : 'open_house_test';
  const url = withName(DATABASE_URL, `${family}_${randomUUID().slice(0, 8)}`);
  const copying = templateUrl ? `template ${nameOf(templateUrl)}` : '';
  await runOnce(withName(url, 'postgres'), `create database ${nameOf(url)} ${copying}`);
  return url;
}

export async function dropDatabase(url: string): Promise<void> {
  const statement = `drop database if exists ${nameOf(url)} with (force)`;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return void (await runOnce(withName(url, 'postgres'), statement));
    } catch (error) {
      // Only a superuser may force autovacuum out, and it soon leaves by itself.
      if ((error as SetupError).cause !== NOT_PERMITTED || attempt === 40) throw error;
      await setTimeout(500);
    }
  }
}

/** A scratch database, and those of its copies that are left. */
export async function dropWithCopies(templateUrl: string): Promise<void> {
  const family = await runOnce<{ datname: string }>(
    withName(templateUrl, 'postgres'),
    `select datname from pg_database where starts_with(datname, ${pg.escapeLiteral(bareNameOf(templateUrl))})`,
  );
  await Promise.all(family.map(({ datname }) => dropDatabase(withName(templateUrl, datname))));
}
