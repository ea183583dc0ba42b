import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, rm } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';
import { freePort, tempFolder } from './processes.js';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. Null without them. */
export function postgresFolder() {
  const debian = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
    : [];
  const initdb = which.sync('initdb', {
    nothrow: true,
    path: [process.env.PATH, ...debian].join(delimiter),
  });
  return initdb && dirname(initdb);
}

/** Starts a throwaway cluster on loopback. */
export async function startPostgres() {
  const [folder, port] = [await tempFolder(), await freePort()];
  // PostgreSQL refuses to run as root.
  const identity = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (identity.uid) await chown(folder, NOBODY, NOBODY);
  const run = (program, ...inputs) =>
    promisify(execFile)(join(postgresFolder(), program), ['-D', folder, ...inputs], {
      ...identity,
      cwd: folder,
    });
  const options = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300`;
  const control = (...inputs) =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, ...inputs);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt: () => control('stop', '-m', 'immediate'),
    resume: () => control('start'),
    async stop() {
      await control('stop', '-m', 'immediate');
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the cluster and returns its address. */
export async function newDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
