export const TAG_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TAG_LENGTH = 8;

const CLEAN_CODE = new RegExp(`^[${TAG_ALPHABET}]{${TAG_LENGTH}}$`);

/** Reads a typed code or a scanned tag address. Returns null when it cannot be a code. */
export function readTagCode(input) {
  if (CLEAN_CODE.test(input)) return input;
  const text = input.normalize('NFKC').toUpperCase();
  const code = (text.match(/\/T\/([^/?#]+)/)?.[1] ?? text)
    .replace(/[\s\p{Cf}\p{Pd}\u2212]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
  return CLEAN_CODE.test(code) ? code : null;
}

export const spellTagCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** All upper case, which makes the QR code one version smaller. */
export const tagQrText = (publicUrl, code) => `${publicUrl}/t/${code}`.toUpperCase();
