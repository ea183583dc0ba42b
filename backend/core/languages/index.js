import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

const CODES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'pl', 'tr', 'uk', 'ar', 'hi', 'zh', 'ja'];

const load = async (code) => [code, { code, ...(await import(`./${code}.js`)).default }];

export const languages = Object.fromEntries(await Promise.all(CODES.map(load)));

const bestMatches = new LRUCache({
  max: 500,
  memoMethod: (accepted) =>
    new Negotiator({ headers: { 'accept-language': accepted } }).language(CODES) ?? 'en',
});

/** The words for a request: its `?lang=`, or else the best match for its Accept-Language. */
export function wordsFor(request) {
  const { lang } = request.query;
  return languages[
    CODES.includes(lang)
      ? lang
      : bestMatches.memo(request.headers['accept-language']?.slice(0, 200) ?? '')
  ];
}

export const fill = (sentence, values) =>
  sentence.replace(/\{(\w+)\}/g, (slot, key) => values[key]);
