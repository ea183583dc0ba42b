import { hash } from 'node:crypto';
import { customAlphabet } from 'nanoid';

// Time-ordered, so new rows land at the end of an index.
export { v7 as newId } from 'uuid';

/** 142 random bits. Letters and digits only, because chat apps cut a link at a final dash. */
export const newSecret = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  24,
);

export const digest = (secret) => hash('sha256', secret, 'base64url');
