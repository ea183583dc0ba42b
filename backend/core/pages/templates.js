import { readFileSync } from 'node:fs';
import { Eta } from 'eta';
import { MAX } from '../../../common/sizes.js';
import { spellDay } from '../days.js';
import { fill, languages } from '../languages/index.js';
import { icons } from './icons.js';

/** What every template can use by name. */
const helpers = { render, icons, fill, spellDay, MAX, languages: Object.values(languages) };

const eta = new Eta({
  rmWhitespace: true,
  helpers,
  functionHeader: `const { ${Object.keys(helpers)} } = this.config.helpers;`,
});

const compiled = {};

/**
 * Renders `backend/<name>.eta`. Templates call this too, in place of Eta's `include`, which resolves
 * a path and copies the data on every call.
 */
export function render(name, data) {
  compiled[name] ??= eta.compile(readFileSync(new URL(`../../${name}.eta`, import.meta.url), 'utf8'));
  return compiled[name].call(eta, data);
}
