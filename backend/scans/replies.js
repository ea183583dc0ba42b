import { signalChange } from '../core/bus.js';
import { lockRow, updateRow } from '../core/database/rows.js';
import { conflict, found } from '../core/errors.js';
import { CAPS } from '../core/limits.js';
import { householdOf } from '../pets/household.js';
import { isPageOpen, presentScan, repliesOf } from './scans.js';

/** Adds a reply for the finder's page. The caller has checked that `author` may see the scan. */
export const replyToFinder = (services, scanId, author, { quick = null, text = null }) =>
  services.transact(async (inside) => {
    const at = inside.now();
    const scan = found(await lockRow(inside, 'scans', scanId), 'scan');
    if (!isPageOpen(scan, at)) {
      throw conflict(
        "The finder's page closes 12 hours after the scan, so a reply would not reach them.",
      );
    }
    const replies = repliesOf(scan);
    const last = replies.at(-1);
    if (last?.by === author.by && last.quick === quick && last.text === text)
      return presentScan(scan, at);
    if (replies.length >= CAPS.repliesPerScan) {
      throw conflict(`A scan can have at most ${CAPS.repliesPerScan} replies.`);
    }
    replies.push({ by: author.by, name: author.name ?? null, quick, text, at });
    signalChange(inside, (await householdOf(inside, scan.petId)).guardians);
    return presentScan(
      await updateRow(inside.db, 'scans', scanId, { replies: JSON.stringify(replies) }),
      at,
    );
  });
