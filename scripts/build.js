import { buildWebWhenStale } from './lib/web.js';

await buildWebWhenStale();
