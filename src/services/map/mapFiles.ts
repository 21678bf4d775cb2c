import mediumLatin from '@oriole/client/assets/glyphs/Noto Sans Medium/0-255.pbf';
import mediumLatinExtended from '@oriole/client/assets/glyphs/Noto Sans Medium/256-511.pbf';
import mediumPunctuation from '@oriole/client/assets/glyphs/Noto Sans Medium/8192-8447.pbf';
import regularLatin from '@oriole/client/assets/glyphs/Noto Sans Regular/0-255.pbf';
import regularLatinExtended from '@oriole/client/assets/glyphs/Noto Sans Regular/256-511.pbf';
import regularPunctuation from '@oriole/client/assets/glyphs/Noto Sans Regular/8192-8447.pbf';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

const GLYPH_RANGE_SIZE = 256;
const GLYPH_RANGE_COUNT = 256;

const GLYPH_ASSETS: Record<string, Record<string, number>> = {
  'Noto Sans Regular': {
    '0-255.pbf': regularLatin,
    '256-511.pbf': regularLatinExtended,
    '8192-8447.pbf': regularPunctuation,
  },
  'Noto Sans Medium': {
    '0-255.pbf': mediumLatin,
    '256-511.pbf': mediumLatinExtended,
    '8192-8447.pbf': mediumPunctuation,
  },
};

/** Returns the `file://` URI of a bundled asset. Android copies it out of the package first. */
export async function getAssetUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) {
    throw new Error(`asset ${name} has no localUri after downloadAsync`);
  }
  return localUri;
}

async function installFont(directory: Directory, assetIds: Record<string, number>): Promise<void> {
  directory.create({ intermediates: true, idempotent: true });
  const existingNames = new Set(directory.list().map(({ name }) => name));

  for (let rangeIndex = 0; rangeIndex < GLYPH_RANGE_COUNT; rangeIndex += 1) {
    const firstCodePoint = rangeIndex * GLYPH_RANGE_SIZE;
    const name = `${firstCodePoint}-${firstCodePoint + GLYPH_RANGE_SIZE - 1}.pbf`;
    const assetId = assetIds[name];
    if (assetId !== undefined) {
      await new File(await getAssetUri(assetId)).copy(new File(directory, name), { overwrite: true });
    } else if (!existingNames.has(name)) {
      // A tile waits for every range that its labels use. An empty range answers a label in another script.
      new File(directory, name).create();
    }
  }
}

/** Lays the bundled glyphs out as `{fontstack}/{range}.pbf`, and returns the URI of their directory. */
export async function installGlyphs(): Promise<string> {
  const glyphsDirectory = new Directory(Paths.cache, 'glyphs');
  for (const [fontName, assetIds] of Object.entries(GLYPH_ASSETS)) {
    await installFont(new Directory(glyphsDirectory, fontName), assetIds);
  }
  return glyphsDirectory.uri.replace(/\/$/, '');
}
