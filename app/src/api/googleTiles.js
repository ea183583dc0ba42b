import { create } from 'axios';

// Its own client, so that the account's token never goes to Google.
const google = create({ baseURL: 'https://tile.googleapis.com', timeout: 10_000 });

/** Opens a Map Tiles API session: the tiles' address, and the credit that a view must show. */
export async function openGoogleTiles(key, { languageTag, regionCode }) {
  const options = { mapType: 'roadmap', language: languageTag, region: regionCode ?? 'US' };
  const { session } = (await google.post('/v1/createSession', options, { params: { key } })).data;
  return {
    url: google.getUri({ url: '/v1/2dtiles/{z}/{x}/{y}', params: { session, key } }),
    creditFor: async (view) =>
      (await google.get('/tile/v1/viewport', { params: { session, key, ...view } })).data.copyright,
  };
}
