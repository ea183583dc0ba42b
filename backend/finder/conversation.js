import { finderMessageInput } from '../../common/inputs.js';
import { conflict, invalid } from '../core/errors.js';
import { fill } from '../core/languages/index.js';
import { leaveMessage } from '../scans/finderNews.js';
import { repliesOf } from '../scans/scans.js';
import { browserCountry } from './visitors.js';

export function wordReply(reply, words) {
  const lead = reply.by === 'owner' ? words.tag.ownerReply : fill(words.tag.backupReply, reply);
  return `${lead} ${reply.text ?? words.quick[reply.quick]}`;
}

export const newestReply = (scan, words) =>
  scan.replies && wordReply(repliesOf(scan).at(-1), words);

/** Passes on the request's note and number. A refusal is worded in the finder's language. */
export async function takeMessage(services, scanKey, request, { message: words }) {
  const { data, error } = finderMessageInput.safeParse(request.body);
  const refuse = (field) =>
    field === 'phone' ? invalid(field, words.badPhone) : invalid('note', words.badNote);
  if (error) throw refuse(error.issues[0].path[0]);
  try {
    await leaveMessage(services, scanKey, data, browserCountry(request));
  } catch (refusal) {
    if (refusal.fields) throw refuse(Object.keys(refusal.fields)[0]);
    throw refusal.statusCode === 409 ? conflict(words.tooMany) : refusal;
  }
}
