import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installWhenStale, ROOT, run } from './lib/setup.js';
import { buildWebWhenStale } from './lib/web.js';

await installWhenStale();
await buildWebWhenStale();

const { browserPath } = await import('../testing/browser.js');
const { postgresFolder, startPostgres } = await import('../testing/postgres.js');

function nodeTests(folders, env) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder)).map((name) => join(folder, name)),
  );
  return run(
    'node',
    [
      '--test',
      '--test-reporter=spec',
      '--test-timeout=900000',
      ...files.filter((file) => file.endsWith('.test.js')),
    ],
    { env },
  );
}

/** Each part, with what it `lacks` on this machine. A skipped part fails the run only in CI. */
const PARTS = {
  lint: { run: () => run('npm', ['run', 'lint']) },
  backend: { run: () => nodeTests(['common/tests', 'backend/tests', 'scripts/tests']) },
  postgres: {
    lacks:
      !postgresFolder() &&
      "PostgreSQL's server programs. Install them, for example with: apt-get install postgresql",
    async run() {
      const postgres = await startPostgres();
      await nodeTests(['backend/tests'], { TEST_POSTGRES_URL: postgres.url }).finally(
        postgres.stop,
      );
    },
  },
  app: { run: () => run('npm', ['test', '--workspace', 'app']) },
  browser: {
    lacks:
      !browserPath &&
      'Chromium or Chrome. Set CHROME_PATH, or run: npx playwright install chromium',
    run: () => run('npx', ['playwright', 'test']),
  },
};

const outcomes = [];
for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS)) {
  const part = PARTS[name];
  if (!part) throw new Error(`Choose from: ${Object.keys(PARTS).join(', ')}`);
  console.log(`\nTesting: ${name}`);
  const outcome = part.lacks
    ? `skipped, for lack of ${part.lacks}`
    : await part.run().then(
        () => 'passed',
        (error) => `FAILED. ${error.message.slice(0, 200)}`,
      );
  if (part.lacks ? process.env.CI : outcome !== 'passed') process.exitCode = 1;
  outcomes.push(`${name} tests: ${outcome}`);
}
console.log(`\n${outcomes.join('\n')}`);
