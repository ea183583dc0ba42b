import { z } from 'zod';
import * as field from '../../common/fields.js';
import { clientAddress, routesOf } from '../core/http/route.js';
import { tagShape } from '../pets/shapes.js';
import { activateTag, retireTag } from './tags.js';

const byCode = z.object({ code: z.string("Enter the tag's code.").max(500, 'Unknown code') });

export function tagRoutes(app, services) {
  const route = routesOf(app);

  route(
    'POST /api/tags/v1/activate',
    {
      summary: 'Bind an unassigned tag to a pet',
      body: byCode.extend({ petId: field.id }),
      returns: tagShape,
    },
    (request) => activateTag(services, request.user.id, clientAddress(request), request.body),
  );

  route(
    'POST /api/tags/v1/:code/retire',
    { summary: 'Retire a tag for good', params: byCode, returns: tagShape },
    ({ user, params }) => retireTag(services.db, user.id, params.code),
  );
}
