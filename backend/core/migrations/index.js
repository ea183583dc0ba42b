import { firstTables } from './001-firstTables.js';

/** A migration's position is its format version. Released ones never change. */
export const migrations = [firstTables];
