import { newPassword } from '../../common/fields.js';
import { MIN_PASSWORD } from '../../common/sizes.js';
import { languages } from '../core/languages/index.js';
import { readLink } from '../core/links.js';
import { sendNotice, setUpPages } from '../core/pages/pages.js';
import { confirmEmail, resetPassword } from './mailedLinks.js';

const show = (reply, notice, more) => sendNotice(reply, notice, { words: languages.en, ...more });

const askPassword = (reply, problem) =>
  show(reply, ['Choose a new password'], {
    button: 'Save password',
    passwordLength: MIN_PASSWORD,
    problem,
  });

/** Opening a mailed link only shows a button, so a mail scanner's visit spends nothing. */
export async function accountPages(app, { services }) {
  await setUpPages(app, 'deadLink');

  app.get('/confirm/:token', async ({ params }, reply) => {
    await readLink(services, 'confirm', params.token);
    return show(reply, ['Confirm your e-mail address'], { button: 'Confirm' });
  });

  app.post('/confirm/:token', async ({ params }, reply) => {
    await confirmEmail(services, params.token);
    return show(reply, ['Your e-mail address is confirmed'], { linksToApp: true });
  });

  app.get('/reset/:token', async ({ params }, reply) => {
    await readLink(services, 'reset', params.token);
    return askPassword(reply);
  });

  app.post('/reset/:token', async ({ params, body }, reply) => {
    const { data: password, error } = newPassword.safeParse(body?.password);
    if (error) return askPassword(reply.code(400), error.issues[0].message);
    await resetPassword(services, params.token, password);
    return show(
      reply,
      ['Your password is changed', 'Every device was signed out. Sign in again to get alerts.'],
      { linksToApp: true },
    );
  });
}
