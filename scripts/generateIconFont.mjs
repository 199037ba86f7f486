// Writes the subset of MaterialCommunityIcons whose names occur as string literals in the source.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['client', 'dev'];
const OUTPUT_DIRECTORY = 'assets/generated';
const VENDOR_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const require = createRequire(import.meta.url);
const codePointsByName = require(`${VENDOR_PATH}/glyphmaps/MaterialCommunityIcons.json`);
const fullFont = readFileSync(require.resolve(`${VENDOR_PATH}/Fonts/MaterialCommunityIcons.ttf`));

function listStringLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap(
      (path) =>
        readFileSync(join(directory, path), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    );
}

const literals = new Set(SOURCE_DIRECTORIES.flatMap(listStringLiterals));
const glyphs = Object.fromEntries(
  Object.entries(codePointsByName)
    .filter(([name]) => literals.has(name))
    .map(([name, codePoint]) => [name, String.fromCodePoint(codePoint)]),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(join(OUTPUT_DIRECTORY, 'iconGlyphs.json'), JSON.stringify(glyphs));
writeFileSync(
  join(OUTPUT_DIRECTORY, 'iconFont.ttf'),
  await subsetFont(fullFont, Object.values(glyphs).join(''), { targetFormat: 'sfnt' }),
);
