import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import formbody from '@fastify/formbody';
import { palette } from '../../../common/palette.js';
import { refusalFor } from '../http/failures.js';
import { wordsFor } from '../languages/index.js';
import { render } from './templates.js';

const ROOT = new URL('../../../', import.meta.url);
const read = (path) => readFileSync(new URL(path, ROOT), 'utf8');

const style = read('backend/core/pages/page.css')
  .replace(/\/\*.*?\*\//gs, '')
  .replace(/var\(--(\w+)\)/g, (variable, name) => palette[name])
  .replace(/\s*([{}:;,])\s+/g, '$1')
  .replaceAll(';}', '}')
  .trim();

// Runs before the first paint: marks the address so that a reload is the same scan, and remembers
// a tap that comes before the page's script has arrived.
const bootScript = `var d=document.documentElement,s=d.getAttribute("data-self");d.className="js";if(s)history.replaceState(null,"",s+location.hash);d.onclick=function(e){d.tapped=e.target}`;

const allowed = (source) => `'sha256-${hash('sha256', source, 'base64')}'`;

const CONTENT_POLICY = [
  "default-src 'none'",
  `script-src 'self' ${allowed(bootScript)}`,
  `style-src ${allowed(style)}`,
  "img-src 'self' data:",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join(';');

/** Sends a template inside the layout. `data` has `words` and `title`, and may have `self` and `switchTo`. */
export function sendPage(reply, name, data) {
  const { words, title, self, switchTo } = data;
  const html = render('core/pages/layout', { words, title, self, switchTo, style, bootScript, body: render(name, data) });
  return reply.header('content-security-policy', CONTENT_POLICY).type('text/html; charset=utf-8').send(Buffer.from(html));
}

/** A page of one heading and sentence, with at most one button that posts back to its address. */
export const sendNotice = (reply, [title, sentence], more) =>
  sendPage(reply, 'core/pages/notice', { title, sentence, words: wordsFor(reply.request), ...more });

/** Prepares a scope for pages that need no sign-in. A 404 in it shows the notice named `missing`. */
export async function setUpPages(app, missing) {
  await app.register(formbody);
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, open: true };
  });
  app.setErrorHandler((error, request, reply) => {
    const { notice } = wordsFor(request);
    return refusalFor(error, request, reply).statusCode === 404
      ? sendNotice(reply, notice[missing], { switchTo: '?' })
      : sendNotice(reply, notice.busy, { retry: true });
  });
}

/** Serves browser scripts at `/static/` plus their path in the project, so their imports resolve. */
export function serveScripts(app, paths) {
  for (const path of paths) {
    const source = read(path);
    app.get(`/static/${path}`, (request, reply) => reply.type('text/javascript').send(source));
  }
}
