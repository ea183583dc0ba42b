import Negotiator from 'negotiator';

const CODES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'pl', 'tr', 'uk', 'ar', 'hi', 'zh', 'ja'];

const load = async (code) => [code, { code, ...(await import(`./${code}.js`)).default }];

export const languages = Object.fromEntries(await Promise.all(CODES.map(load)));

/** The words for a request: its `?lang=`, or else the best match for its Accept-Language. */
export function wordsFor(request) {
  const { lang } = request.query;
  return languages[CODES.includes(lang) ? lang : (new Negotiator(request).language(CODES) ?? 'en')];
}

export const fill = (sentence, values) =>
  sentence.replace(/\{(\w+)\}/g, (slot, key) => values[key]);
