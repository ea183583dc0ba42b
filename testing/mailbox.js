import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './actions.js';

/** A real SMTP server on loopback. While `isDown` is set it turns every message away. */
export async function openMailbox() {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (from, session, done) =>
      done(mailbox.isDown && Object.assign(new Error('Try later'), { responseCode: 421 })),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject, text, headers }) => {
        received.push({ to, subject, text, headers });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const to = (address, pattern = /^/) =>
    received.filter((mail) => mail.to === address && pattern.test(mail.text));
  const waitFor = (address, pattern) => eventually(() => to(address, pattern).at(-1));
  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    isDown: false,
    received,
    to,
    waitFor,
    async linkTo(address, path) {
      const link = new RegExp(`https?://[^/]+${path}\\w+`);
      return (await waitFor(address, link)).text.match(link)[0];
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
