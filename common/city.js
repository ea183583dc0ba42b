const STROKED_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ħ: 'h' };

/** What two spellings of one city have in common. Marks matter outside the Latin script. */
export function cityKey(city) {
  return (
    city
      .replace(/\p{Cf}/gu, '')
      .replace(/[‘’ʼ`´]/g, "'")
      .normalize('NFKD')
      // The round trip through upper case folds ß, dotless ı and their like.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/[łøđħ]/g, (letter) => STROKED_LETTERS[letter])
      // Greek drops its accents in capitals, so matching across case has to ignore them too.
      .replace(/([a-zæα-ω])\p{M}+/gu, '$1')
      .replace(/ς/g, 'σ')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  );
}
