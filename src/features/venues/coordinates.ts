export interface Coordinates {
  lat: number;
  lng: number;
}

const unsigned = String.raw`\d+(?:\.\d+)?`;
const signed = `([+-]?${unsigned})`;
/** Captures degrees, minutes and seconds. */
const angle = String.raw`${signed}(?:\s*°(?:\s*(${unsigned})\s*'(?:\s*(${unsigned})\s*")?)?)?`;
const pairPattern = new RegExp(String.raw`^${angle}(?:\s*([NS]))?[\s,;]+${angle}(?:\s*([EW]))?$`);

/** In order of preference: a link's pin is more exact than the center of its viewport. */
const linkPatterns = [
  `!3d${signed}!4d${signed}`,
  `mlat=${signed}&mlon=${signed}`,
  `[?&](?:q|query|ll|coordinate|destination)=${signed},[+ ]?${signed}(?:$|[&#(])`,
  `(?:/@|^geo:)${signed},${signed}`,
  String.raw`#map=\d+/${signed}/${signed}`,
].map((source) => new RegExp(source));

function parseLink(text: string): Coordinates | null {
  const link = text.replace(/%2C(?:%20)?/gi, ',');
  const match = linkPatterns.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function normalizePair(text: string): string {
  const decimalComma = /(\d+),(\d+)/g;
  const usesDecimalCommas = !text.includes('.') && text.match(decimalComma)?.length === 2;
  return (usesDecimalCommas ? text.replace(decimalComma, '$1.$2') : text)
    .toUpperCase()
    .replace(/(?:LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\s*[:=]?|[()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .trim()
    .replace(/^([NS])\s*([^EW]+?)[\s,;]+([EW])\s*(.+)$/, '$2$1 $4$3');
}

function convertToDegrees([
  degrees = '',
  minutes = '0',
  seconds = '0',
  hemisphere,
]: string[]): number {
  const isNegative = degrees.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  const magnitude = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return isNegative ? -magnitude : magnitude;
}

function parsePair(text: string): Coordinates | null {
  const match = pairPattern.exec(normalizePair(text));
  return (
    match && { lat: convertToDegrees(match.slice(1, 5)), lng: convertToDegrees(match.slice(5)) }
  );
}

/** Six decimal places resolve about 10 cm. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** Parses decimal degrees, degrees with minutes and seconds, or a map link that contains a pair. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = parseLink(text.trim()) ?? parsePair(text);
  if (!pair || Math.abs(pair.lat) > 90 || Math.abs(pair.lng) > 180) return null;
  return { lat: roundDegrees(pair.lat), lng: roundDegrees(pair.lng) };
}
