import { existsSync } from 'node:fs';
import { installWhenStale, runExpo } from './lib/setup.js';

if (existsSync('.env')) process.loadEnvFile();
await installWhenStale();
console.log('The app looks for the backend on this machine. Run it with: npm start -- --lan');
await runExpo(['start', ...process.argv.slice(2)]);
