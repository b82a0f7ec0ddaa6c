import { getMysqlConnectionOptions } from '@ritumitra/backend';
import { createConnection } from 'mysql2/promise';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/ritumitra_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the address of `databaseName` on the MySQL server that `DATABASE_URL` names. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function createMissingDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseStatement(databaseUrl, 'create database if not exists ??');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseStatement(databaseUrl, 'drop database if exists ??');
}

/** Runs `statement` on the server of `databaseUrl`, with the database's name in place of `??`. */
async function runDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/';

  const connection = await createConnection(getMysqlConnectionOptions(url.href)).catch(
    (cause: unknown) => {
      throw new Error(`Cannot connect to MySQL at ${url.host} (set by DATABASE_URL)`, { cause });
    },
  );
  try {
    await connection.query(statement, [databaseName]);
  } finally {
    await connection.end();
  }
}
