import { Refusal } from '../errors.js';

const SENTENCES = {
  413: 'That request is too large.',
  415: 'Send the body as JSON, with the content type application/json.',
};

function invalidInput({ validation, validationContext }) {
  if (validationContext === 'params') return new Refusal(404, 'That was not found.');
  const fields = {};
  for (const { instancePath, message } of validation.slice(0, 20)) {
    if (!instancePath.slice(1)) return new Refusal(400, 'Send a JSON object as the body.');
    fields[instancePath.slice(1).replaceAll('/', '.')] ??= message;
  }
  return new Refusal(400, Object.values(fields)[0], { fields });
}

/** Turns any error into a refusal that is safe to show, and sets the reply's status to match. */
export function refusalFor(error, request, reply) {
  let refusal = error;
  if (error.validation) {
    refusal = invalidInput(error);
  } else if (error instanceof Refusal) {
    if (error.retryAfterMs) reply.header('retry-after', Math.ceil(error.retryAfterMs / 1000));
  } else if (error.statusCode >= 400 && error.statusCode < 500) {
    refusal = new Refusal(
      error.statusCode,
      SENTENCES[error.statusCode] ?? 'The request could not be read. Check its address and body.',
    );
  } else {
    // The route's pattern is logged, never its address, which can hold a tag code or a private link.
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    refusal = new Refusal(500, 'Something went wrong on the server. Try again in a moment.');
  }
  reply.code(refusal.statusCode);
  return refusal;
}

export function sendJsonFailure(error, request, reply) {
  const { message, fields } = refusalFor(error, request, reply);
  return reply.type('application/json').send({ error: message, fields });
}
