import { installWhenStale } from './lib/setup.js';
import { buildWebWhenStale } from './lib/web.js';

await installWhenStale();
await buildWebWhenStale();

const { exitWith } = await import('../backend/commands/environment.js');
const { serve } = await import('../backend/commands/serve.js');
const { readSettings } = await import('../backend/core/settings.js');
const { PASSWORD } = await import('../testing/actions.js');
const { seedDemo } = await import('../testing/demoData.js');
const { tempFolder } = await import('../testing/processes.js');

// Only the port is taken from outside, so the demo can never touch real data or send mail.
const settings = readSettings({ PORT: process.env.PORT, DATA_DIR: await tempFolder() });
let clockOffsetMs = 0;
const { url, services } = await serve(settings, {
  now: () => Date.now() + clockOffsetMs,
  show() {},
}).catch(exitWith);
const { owner, dogCode, caretaker } = await seedDemo({
  url,
  db: services.db,
  skip: (ms) => (clockOffsetMs += ms),
});

console.log(`
Sign in at ${url} as ${owner.user.email} with the password: ${PASSWORD}
Be the finder in another window: ${url}/t/${dogCode}
The caretaker's page: ${caretaker.link}
The data is thrown away when you stop.`);
