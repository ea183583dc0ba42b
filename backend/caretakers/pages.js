import * as field from '../../common/fields.js';
import { googleMapsLink, spellCoordinates } from '../../common/geo.js';
import { replyInput } from '../../common/inputs.js';
import { callLink, spellPhone } from '../../common/phone.js';
import { spellMoment } from '../core/days.js';
import { invalid } from '../core/errors.js';
import { bySecret } from '../core/http/shapes.js';
import { wordsFor } from '../core/languages/index.js';
import { readLink } from '../core/links.js';
import { sendNotice, sendPage, serveScripts, setUpPages } from '../core/pages/pages.js';
import { wordReply } from '../finder/conversation.js';
import { isPerson } from '../finder/visitors.js';
import {
  describeDuty,
  liveCareLink,
  noteOpening,
  recentAlerts,
  replyAsCaretaker,
  reportSlippedAsCaretaker,
} from './careLink.js';
import { askToConfirm, confirmCareMail, linkByStopToken, stopCareMail } from './careMail.js';

const helpers = {
  callLink,
  googleMapsLink,
  spellCoordinates,
  spellMoment,
  spellPhone,
  wordReply,
};
const ofToken = { schema: { params: bySecret } };

function parsed(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalid('form', error.issues[0].message);
  return data;
}

/** Each form on the page, by the field that only it has, with the words for its refusal. */
const FORMS = {
  email: [
    'badEmail',
    (services, link, body, words) =>
      askToConfirm(services, link, parsed(field.email, body.email), words.code),
  ],
  scanId: [
    'replyFailed',
    (services, link, body) =>
      replyAsCaretaker(services, link, parsed(field.id, body.scanId), parsed(replyInput, body)),
  ],
  slippedId: [
    null,
    (services, link, body) =>
      reportSlippedAsCaretaker(services, link, parsed(field.id, body.slippedId)),
  ],
};

function linkPage(app, services) {
  async function sendCarePage(reply, link, words, refused = {}) {
    await noteOpening(services, link, words.code);
    const duties = [];
    for (const duty of link.duties) duties.push(await describeDuty(services, duty, words));
    const alerts = await recentAlerts(services, link);
    const sendsMail = Boolean(services.settings.smtpUrl);
    return sendPage(reply, 'caretakers/care', {
      ...helpers,
      title: words.care.title,
      words,
      link,
      duties,
      alerts,
      sendsMail,
      refused,
      switchTo: '?',
    });
  }

  app.get('/c/:token', ofToken, async (request, reply) => {
    const words = wordsFor(request);
    // Sending the link makes the chat app fetch it. Only the page's own links and forms name a language.
    if (!isPerson(request) && !request.query.lang)
      return sendNotice(reply, [words.care.title], { button: words.notice.open });
    return sendCarePage(reply, await liveCareLink(services, request.params.token), words);
  });

  app.post('/c/:token', ofToken, async (request, reply) => {
    const words = wordsFor(request);
    const link = await liveCareLink(services, request.params.token);
    const body = Object.fromEntries(
      Object.entries(request.body ?? {}).filter(([, value]) => typeof value === 'string'),
    );
    const [problem, submit] = FORMS[Object.keys(FORMS).find((name) => name in body)] ?? [];
    try {
      await submit?.(services, link, body, words);
    } catch (error) {
      if (!problem || ![400, 409].includes(error.statusCode)) throw error;
      return sendCarePage(reply.code(error.statusCode), link, words, {
        ...body,
        problem: words.care[problem],
      });
    }
    return reply.redirect(`/c/${link.token}?lang=${words.code}`, 303);
  });
}

function mailPages(app, services) {
  app.get('/care-mail/confirm/:token', ofToken, async (request, reply) => {
    await readLink(services, 'careConfirm', request.params.token);
    const { care } = wordsFor(request);
    return sendNotice(reply, [care.title, care.confirmLead], { button: care.confirmTitle });
  });

  app.post('/care-mail/confirm/:token', ofToken, async (request, reply) => {
    await confirmCareMail(services, request.params.token);
    return sendNotice(reply, [wordsFor(request).care.confirmed]);
  });

  app.get('/care-mail/stop/:token', ofToken, async (request, reply) => {
    await linkByStopToken(services, request.params.token);
    const { care, mail } = wordsFor(request);
    return sendNotice(reply, [care.title], { button: mail.stop });
  });

  app.post('/care-mail/stop/:token', ofToken, async (request, reply) => {
    await stopCareMail(services, await linkByStopToken(services, request.params.token));
    return sendNotice(reply, [wordsFor(request).care.stopped]);
  });
}

export async function caretakerPages(app, { services }) {
  await setUpPages(app, 'deadLink');
  serveScripts(app, [
    'backend/caretakers/browser/carePage.js',
    'common/liveSocket.js',
    'common/browser/notify.js',
    'common/browser/notificationWorker.js',
  ]);
  linkPage(app, services);
  mailPages(app, services);
}
