function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains `searchText`, ignoring case, accents and surrounding spaces. */
export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText.trim()));
}
