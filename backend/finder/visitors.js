// Named one by one, because phones and in-app browsers have "bot" and these apps' names in theirs.
const PREVIEW_BOT = new RegExp(
  [
    '(?<!cu)bot(?:[/;)-]|$)',
    '(?:crawler|spider|scraper|fetcher|unfurl)',
    '(?:url|uri|link|web|bing) ?preview',
    '\\+https?://',
    '^(?:WhatsApp|TelegramBot|Viber|Mastodon|Synapse|Iframely)',
    'facebookexternalhit|meta-external|Embedly|vkShare|Cardyb|-scrap/',
    'Google-(?:PageRenderer|Lens|Read-Aloud|Safety|InspectionTool)|GoogleOther',
  ].join('|'),
  'i',
);

export const isPrefetch = ({ headers }) =>
  /prefetch|preview|prerender/i.test(
    headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose'] ?? headers['x-moz'] ?? '',
  );

/** Whether a person is looking at the answer, as opposed to a HEAD, a prefetch or a link preview. */
export const isPerson = (request) =>
  request.method !== 'HEAD' &&
  !isPrefetch(request) &&
  !PREVIEW_BOT.test(request.headers['user-agent'] ?? '');

/** The country that the browser's language names, as a second guess at a call-back number's. */
export const browserCountry = ({ headers }) =>
  headers['accept-language']?.match(/-([A-Z]{2})\b/)?.[1];
