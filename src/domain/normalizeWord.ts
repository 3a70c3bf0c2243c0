// Marks on these scripts are optional in everyday spelling. Elsewhere they distinguish letters.
const OPTIONAL_MARKS =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Hebrew}\p{Script=Arabic}])\p{M}+/gu;

// Pasted text carries direction marks, and keyboards add emoji presentation selectors.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f]/g;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the key that duplicate checks, search and A–Z order compare. */
export function normalizeWord(text: string): string {
  const foldedText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '$1')
    .normalize('NFC')
    .replace(/ё/g, 'е')
    .replace(/ς/g, 'σ');
  return collapseWhitespace(foldedText.replace(/\p{P}/gu, '')) || collapseWhitespace(foldedText);
}
