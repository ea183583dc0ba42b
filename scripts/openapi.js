import { writeFile } from 'node:fs/promises';
import { describeApi, OPENAPI_FILE } from './lib/openapi.js';

await writeFile(OPENAPI_FILE, await describeApi());
