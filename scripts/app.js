import { installWhenStale, runExpo } from './lib/setup.js';

await installWhenStale();
(await import('dotenv')).config({ quiet: true });
console.log('The app looks for the backend on this machine. Run it with: npm start -- --lan');
await runExpo(['start', ...process.argv.slice(2)]);
