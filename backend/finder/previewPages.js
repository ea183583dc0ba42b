import { wordsFor } from '../core/languages/index.js';
import { readLink } from '../core/links.js';
import { sendPage, setUpPages } from '../core/pages/pages.js';
import { householdOf } from '../pets/household.js';
import { tagOfPet } from '../tags/tags.js';
import { publicViewOf } from './publicView.js';

/** What an owner opens outside the app, where no bearer header can go: the page and a spare tag. */
export async function previewPages(app, { services }) {
  await setUpPages(app, 'deadLink');
  const petIdOf = async ({ params }) => (await readLink(services, 'preview', params.token)).subject;

  app.get('/preview/:token', async (request, reply) => {
    const household = await householdOf(services, await petIdOf(request));
    const words = wordsFor(request);
    const view = await publicViewOf(services, household, words);
    return sendPage(reply, 'finder/tag', {
      view,
      words,
      title: view.pet.name,
      isPreview: true,
      self: '',
      switchTo: '?',
    });
  });

  app.get('/preview/:token/:code.pdf', async (request, reply) => {
    const { code } = await tagOfPet(services.db, await petIdOf(request), request.params.code);
    // Loaded on first use, since a server seldom prints.
    const { tagSheets } = await import('../tags/printFiles.js');
    return reply.type('application/pdf').send(tagSheets(services.settings.publicUrl, [code]));
  });
}
