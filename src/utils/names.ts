function splitWords(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** Iterates by code point, so a character outside the BMP is not cut in half. */
function getInitial(word = ''): string {
  const [firstCharacter = ''] = word;
  return firstCharacter.toUpperCase();
}

/** "Marco Bianchi" → "Marco". */
export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** "Marco Bianchi" → "MB". */
export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = splitWords(displayName);
  return getInitial(firstWord) + getInitial(otherWords.at(-1));
}

/** "Marco Bianchi" → "Marco B.". A lower-case last word, as in "Former member", is kept whole. */
export function getShortName(displayName: string): string {
  const [firstWord = '', ...otherWords] = splitWords(displayName);
  const lastWord = otherWords.at(-1);
  if (!lastWord) return firstWord;

  const initial = getInitial(lastWord);
  return lastWord.startsWith(initial) ? `${firstWord} ${initial}.` : `${firstWord} ${lastWord}`;
}
