import formbody from '@fastify/formbody';
import { refusalFor } from '../http/failures.js';
import { wordsFor } from '../languages/index.js';
import { CONTENT_POLICY, readSource } from './shell.js';
import { renderPage } from './templates.js';

export const sendHtml = (reply, html) =>
  reply
    .header('content-security-policy', CONTENT_POLICY)
    .type('text/html; charset=utf-8')
    .send(html);

export const sendPage = (reply, name, data) => sendHtml(reply, renderPage(name, data));

/** A page of one heading and sentence, with at most one button that posts back to its address. */
export const sendNotice = (reply, [title, sentence], more) =>
  sendPage(reply, 'core/pages/notice', {
    title,
    sentence,
    words: wordsFor(reply.request),
    ...more,
  });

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
    const source = readSource(path);
    app.get(`/static/${path}`, (request, reply) => reply.type('text/javascript').send(source));
  }
}
