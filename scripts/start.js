import { parseArgs } from 'node:util';
import { installWhenStale } from './lib/setup.js';
import { buildWebWhenStale } from './lib/web.js';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
await installWhenStale();
await buildWebWhenStale();

const { exitWith } = await import('../backend/commands/environment.js');
const { serveWithStarterTags } = await import('./lib/starter.js');
await serveWithStarterTags(options).catch(exitWith);
