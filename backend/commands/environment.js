import dotenv from 'dotenv';
import { OperatorError } from '../core/errors.js';
import { openServices } from '../core/services.js';
import { readSettings } from '../core/settings.js';

export function loadSettings() {
  // Node's own reader silently drops the setting that follows a line of spaces.
  dotenv.config({ quiet: true });
  return readSettings(process.env);
}

/** Runs a command's work on the database, and closes it afterwards. */
export async function withServices(work, settings = loadSettings()) {
  const services = await openServices(settings);
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}

/** Ends the process on a failure. One that the operator can fix is a single sentence. */
export function exitWith(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
