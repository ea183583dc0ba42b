import { negotiate } from '@fastify/accept-negotiator';
import { readTagCode } from '../../common/tagCode.js';
import { encodings } from '../core/http/compression.js';
import { refusalFor } from '../core/http/failures.js';
import { clientAddress, perMinute } from '../core/http/route.js';
import { languages, wordsFor } from '../core/languages/index.js';
import { REQUEST_RATES } from '../core/limits.js';
import { sendHtml, sendNotice, setUpPages } from '../core/pages/pages.js';
import { readSource } from '../core/pages/shell.js';
import { startThread } from '../core/threads.js';
import { scanByKey } from '../scans/scans.js';
import { takeMessage, newestReply } from './conversation.js';
import { publicView } from './publicView.js';
import { isPerson, isPrefetch } from './visitors.js';

function serveScriptPerLanguage(app) {
  const source = readSource('backend/finder/browser/tagPage.js');
  for (const { code, location, message } of Object.values(languages)) {
    const script = `${source}enliven(${JSON.stringify({ ...location, messageSent: message.sent })});`;
    app.get(`/static/finder/${code}.js`, (request, reply) =>
      reply.type('text/javascript; charset=utf-8').send(script),
    );
  }
}

/** Drawing and compressing the page is a third of a scan's work, so another thread does it. */
function tagPageSender(app) {
  const thread = startThread(new URL('./pageWorker.js', import.meta.url));
  app.addHook('onClose', thread.stop);
  return async (reply, words, data) => {
    const encoding = negotiate(reply.request.headers['accept-encoding'], encodings) ?? 'identity';
    const page = await thread.call(words.code, encoding, JSON.stringify(data));
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return sendHtml(reply, Buffer.from(page.buffer));
  };
}

export async function finderPages(app, { services, openTag }) {
  await setUpPages(app, 'inactive');
  serveScriptPerLanguage(app);
  const sendTagPage = tagPageSender(app);

  async function earlierScan({ query }, typedCode) {
    const scan = typeof query.s === 'string' && (await scanByKey(services, query.s));
    return scan && scan.tagCode === readTagCode(typedCode) ? scan : null;
  }

  /** What became of the message that a page without JavaScript posted. A refused one stays in the form. */
  async function postedDraft(request, reply, scanKey, words) {
    const { note, phone } = request.body ?? {};
    if (note === undefined && phone === undefined) return {};
    const kept = {
      note: typeof note === 'string' ? note : '',
      phone: typeof phone === 'string' ? phone : '',
    };
    if (!scanKey) return { ...kept, outcome: words.notice.busy[0] };
    try {
      await takeMessage(services, scanKey, request, words);
      return { outcome: words.message.sent, isSent: true };
    } catch (error) {
      const { statusCode, message } = refusalFor(error, request, reply);
      return { ...kept, outcome: statusCode < 500 ? message : words.notice.busy[0] };
    }
  }

  async function showTag(request, reply) {
    const words = wordsFor(request);
    const { notice } = words;
    const typedCode = request.params['*'].replace(/\/$/, '');
    const wasAskedFor = request.method === 'POST';
    if (!wasAskedFor && !isPerson(request)) {
      // A browser drops a refused prefetch, and asks again when the person really goes there.
      return sendNotice(reply.code(isPrefetch(request) ? 403 : 200), notice.gate, {
        button: notice.open,
      });
    }
    const earlier = request.query.s && (await earlierScan(request, typedCode));
    if (request.query.s && !earlier && !wasAskedFor)
      return sendNotice(reply, notice.expired, { button: notice.open });

    const tag = await openTag(typedCode, clientAddress(request), { isScan: !earlier });
    const scanKey = earlier ? request.query.s : tag.scanKey;
    const mark = scanKey ? `?s=${scanKey}&` : '?';
    const view = publicView(tag.household, tag.entries, words);
    return sendTagPage(reply, words, {
      view,
      title: view.pet.name,
      scanKey,
      self: request.query.lang ? `${mark}lang=${words.code}` : mark.slice(0, -1),
      switchTo: mark,
      reply: earlier ? newestReply(earlier, words) : null,
      draft: wasAskedFor ? await postedDraft(request, reply, scanKey, words) : {},
    });
  }

  for (const url of ['/t/*', '/T/*']) {
    const config = { rateLimit: perMinute(REQUEST_RATES.tagOpenings) };
    app.route({ method: ['GET', 'POST'], url, config, handler: showTag });
  }
}
