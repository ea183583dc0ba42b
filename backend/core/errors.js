/** A request that the server turns down, with a sentence that the caller can act on. */
export class Refusal extends Error {
  constructor(statusCode, message, { fields, retryAfterMs } = {}) {
    super(message);
    Object.assign(this, { statusCode, fields, retryAfterMs });
  }
}

/** Something that the operator must fix. The command line prints its message alone. */
export class OperatorError extends Error {}

export const invalid = (field, message) =>
  new Refusal(400, message, { fields: { [field]: message } });

export const notFound = (thing) => new Refusal(404, `That ${thing} was not found.`);

export const conflict = (message) => new Refusal(409, message);

export function tooMany(what, retryAfterMs) {
  const minutes = Math.ceil(retryAfterMs / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  return new Refusal(429, `Too many ${what}. Try again in ${wait}.`, { retryAfterMs });
}

/** Returns the record, or answers 404 when there is none. */
export function found(record, thing) {
  if (!record) throw notFound(thing);
  return record;
}
