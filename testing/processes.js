import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from './actions.js';

const CLI = fileURLToPath(new URL('../backend/cli.js', import.meta.url));

const leftovers = [];
process.on('exit', () => leftovers.reverse().forEach((clear) => clear()));

/** A folder that lasts until this process ends. */
export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'lost-pet-'));
  leftovers.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a Node program that sees only the given settings, away from any `.env`. */
export function launch(script, inputs, env) {
  const child = spawn(process.execPath, [script, ...inputs], {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, ...env },
  });
  const running = { child, stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream].on('data', (data) => (running[stream] += data));
  running.ended = once(child, 'close').then(([code]) => ({ ...running, code }));
  running.stop = (signal) => {
    child.kill(signal);
    return running.ended;
  };
  leftovers.push(() => child.kill('SIGKILL'));
  return running;
}

/** Runs `lost-pet` to its end, and gives its `code`, `stdout` and `stderr`. */
export const runCommand = (inputs, env) => launch(CLI, inputs, env).ended;

export const mintByCommand = async (count, env) =>
  (await runCommand(['tags', 'mint', String(count)], env)).stdout.trim().split('\n');

/** Waits until a launched server prints its address, and adds that as its `url`. */
export async function listening(running) {
  const address = () => running.stdout.match(/running at (\S+)\n/)?.[1];
  await eventually(() => address() || running.child.exitCode !== null, 60_000);
  if (!address()) throw new Error(`The server did not start: ${running.stderr}`);
  return Object.assign(running, { url: address() });
}

export const serveByCommand = (env, script = CLI) =>
  listening(launch(script, ['serve'], { PORT: '0', TRUST_PROXY: '127.0.0.1', ...env }));
