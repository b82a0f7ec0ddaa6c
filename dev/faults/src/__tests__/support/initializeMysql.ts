import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Initialises one MySQL data directory, which each test copies. */
export default async function initializeMysql(project) {
  const templateDirectory = await mkdtemp(join(tmpdir(), 'ritumitra-faults-'));
  const commonArgs = [
    '--no-defaults',
    `--user=${userInfo().username}`,
    '--innodb-redo-log-capacity=16M',
  ];
  const args = [
    ...commonArgs,
    '--initialize-insecure',
    `--datadir=${templateDirectory}`,
    `--init-file=${join(import.meta.dirname, 'createDatabase.sql')}`,
  ];
  await promisify(execFile)('mysqld', args).catch((cause) => {
    throw new Error('the fault tests need mysqld 8.4 on PATH', { cause });
  });
  project.provide('mysql', { templateDirectory, commonArgs });

  return () => rm(templateDirectory, { recursive: true });
}
