import { Eta } from 'eta';
import { MAX } from '../../../common/sizes.js';
import { spellDay } from '../days.js';
import { fill, languages } from '../languages/index.js';
import { icons } from './icons.js';
import { bootScript, readSource, style } from './shell.js';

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
function render(name, data) {
  compiled[name] ??= eta.compile(readSource(`backend/${name}.eta`));
  return compiled[name].call(eta, data);
}

/** A template inside the layout. `data` has `words` and `title`, and may have `self` and `switchTo`. */
export function renderPage(name, data) {
  const { words, title, self, switchTo } = data;
  return render('core/pages/layout', {
    words,
    title,
    self,
    switchTo,
    style,
    bootScript,
    body: render(name, data),
  });
}
