import { readFileSync, writeFileSync } from 'node:fs';

// Exported pages must show the child's words in the app's typeface without the app or a network.
const SUBSETS = ['latin', 'latin-ext', 'cyrillic'];

const fonts = SUBSETS.map((subset) =>
  readFileSync(`node_modules/@fontsource/nunito/files/nunito-${subset}-800-normal.woff2`, 'base64'),
);
writeFileSync('src/import-export/keepsakes/childFont.json', `${JSON.stringify(fonts, null, 2)}\n`);
