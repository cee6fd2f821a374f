interface TextSegment {
  text: string;
  /** Set if `text` is a web address. */
  url?: string;
}

/**
 * Matches only web addresses, because other schemes could trigger actions in other apps. A match
 * includes balanced parentheses, and excludes the punctuation that ends a sentence.
 */
const linkPattern =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

export function splitLinks(message: string): TextSegment[] {
  // `split` puts each captured link at an odd index.
  const segments = message.split(linkPattern).map((text, index): TextSegment => {
    if (index % 2 === 0) return { text };
    return { text, url: /^www\./i.test(text) ? `https://${text}` : text };
  });
  return segments.filter(({ text }) => text !== '');
}
