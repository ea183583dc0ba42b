import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';
import { SECOND } from '../../../common/time.js';
import { newId } from '../secrets.js';

export const MAIL_CONNECTIONS = 4;

async function mailFolder({ dataDir }) {
  const folder = join(dataDir, 'mail');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Sends through SMTP_URL. With none set, writes each message under the data folder. */
export function openTransport({ settings, now }) {
  const transport = nodemailer.createTransport(
    settings.smtpUrl
      ? {
          url: settings.smtpUrl,
          pool: true,
          maxConnections: MAIL_CONNECTIONS,
          maxRequeues: 0,
          connectionTimeout: 10 * SECOND,
          greetingTimeout: 10 * SECOND,
          socketTimeout: 30 * SECOND,
        }
      : { streamTransport: true, buffer: true },
    { from: settings.mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send({ address, subject, text }) {
      const sent = await transport.sendMail({ to: { address }, subject, text });
      if (settings.smtpUrl) return;
      await writeFile(join(await mailFolder(settings), `${now()}-${newId()}.eml`), sent.message);
    },
    close: () => transport.close(),
  };
}

export async function removeMailFiles(settings, writtenBefore) {
  if (settings.smtpUrl) return;
  const folder = await mailFolder(settings);
  for (const name of await readdir(folder)) {
    if (Number.parseInt(name, 10) < writtenBefore) await rm(join(folder, name), { force: true });
  }
}
