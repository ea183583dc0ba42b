import { z } from 'zod';
import { finderMessageInput, locationInput } from '../../common/inputs.js';
import { Refusal } from '../core/errors.js';
import { clientAddress, routesOf } from '../core/http/route.js';
import { byPetId, maybeText } from '../core/http/shapes.js';
import { wordsFor } from '../core/languages/index.js';
import { REQUEST_RATES } from '../core/limits.js';
import { issueLink } from '../core/links.js';
import { publicEntryShape } from '../medical/shapes.js';
import { ownedPet } from '../pets/access.js';
import { lostPetShape } from '../pets/shapes.js';
import { shareLocation } from '../scans/finderNews.js';
import { pageExpired, scanByKey } from '../scans/scans.js';
import { takeMessage, newestReply } from './conversation.js';
import { publicView } from './publicView.js';
import { isPerson } from './visitors.js';

const contactShape = z.object({
  phone: maybeText,
  whatsapp: maybeText,
  callUrl: maybeText,
  whatsappUrl: maybeText,
});

const publicShape = z.object({
  scanKey: maybeText.describe(
    'Null when the scan could not be written, so that nobody was alerted',
  ),
  pet: lostPetShape.omit({ id: true }).extend({ status: z.enum(['safe', 'lost']) }),
  owner: contactShape,
  caretaker: contactShape.extend({ name: z.string() }).nullable(),
  medical: z.array(publicEntryShape),
});

const ofScan = { open: true, params: z.object({ scanKey: z.string() }) };

export function finderRoutes(app, services, openTag) {
  const route = routesOf(app);
  const { tagOpenings, finderPosts } = REQUEST_RATES;

  route(
    'GET /api/finder/v1/tags/:code',
    {
      summary: 'Scan a tag',
      open: true,
      rate: tagOpenings,
      params: z.object({ code: z.string() }),
      returns: publicShape,
    },
    async (request) => {
      if (!isPerson(request))
        throw new Refusal(403, "A preview or prefetch cannot scan a tag. Open the tag's page.");
      const { household, entries, scanKey } = await openTag(
        request.params.code,
        clientAddress(request),
        { isScan: true },
      );
      return { ...publicView(household, entries, wordsFor(request)), scanKey };
    },
  );

  route(
    'GET /api/finder/v1/scans/:scanKey',
    {
      summary: "The newest reply, in the finder's language",
      ...ofScan,
      returns: z.object({ reply: maybeText }),
    },
    async (request) => {
      const scan = await scanByKey(services, request.params.scanKey);
      if (!scan) throw pageExpired();
      return { reply: newestReply(scan, wordsFor(request)) };
    },
  );

  route(
    'POST /api/finder/v1/scans/:scanKey/location',
    { summary: 'Share where the scan was made', ...ofScan, rate: finderPosts, body: locationInput },
    ({ params, body }) => shareLocation(services, params.scanKey, body),
  );

  route(
    'POST /api/finder/v1/scans/:scanKey/message',
    {
      summary: 'Send the owner a note or a number',
      ...ofScan,
      rate: finderPosts,
      body: finderMessageInput,
      attachValidation: true,
    },
    (request) => takeMessage(services, request.params.scanKey, request, wordsFor(request)),
  );

  route(
    'POST /api/finder/v1/previews',
    {
      summary:
        "An hour's address for a pet's page that logs no scan. Add /CODE.pdf for a spare tag",
      body: byPetId,
      status: 201,
      returns: z.object({ url: z.string() }),
    },
    async ({ user, body }) => {
      await ownedPet(services.db, user.id, body.petId);
      return { url: `/preview/${await issueLink(services, 'preview', user.id, body.petId)}` };
    },
  );
}
