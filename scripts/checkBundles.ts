// Checks the output of `expo export --source-maps --dump-assetmap`, and prints its sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = 'dist';
const maxBundleMegabytes = 7;
const expectedFontNames = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
];

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

type AssetMap = Record<string, { name: string; type: string }>;

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

function checkSources(bundlePath: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  // With another path format, the search for dev/ would pass without checking anything.
  assert(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert(devSources.length === 0, `${bundlePath} contains ${devSources.join(', ')}`);
}

function checkSize(bundlePath: string): void {
  const megabytes = statSync(path.join(exportDirectory, bundlePath)).size / 1e6;
  console.log(`${bundlePath}: ${megabytes.toFixed(2)} MB`);
  assert(megabytes <= maxBundleMegabytes, `${bundlePath} exceeds ${maxBundleMegabytes} MB`);
}

function checkFonts(): void {
  const assets = Object.values(readExportedJson<AssetMap>('assetmap.json'));
  const fonts = assets.filter(({ type }) => type === 'ttf' || type === 'otf');
  assert.deepEqual(fonts.map(({ name }) => name).sort(), expectedFontNames);
}

const { ios, android } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata;
for (const { bundle } of [ios, android]) {
  checkSources(bundle);
  checkSize(bundle);
}
checkFonts();
