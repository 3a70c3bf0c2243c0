import childFonts from './childFont.json';
import type { KeepsakeStyle } from './dictionary';
import { buildHtml, type Html } from './html';

const FONT_FACES = childFonts.map(
  (font, index) => `@font-face {
  font-family: Nunito${index}; font-weight: 800; src: url(data:font/woff2;base64,${font});
}`,
);

const BASE_STYLES = `
/* Nunito: copyright 2014 The Nunito Project Authors, under the SIL Open Font License 1.1. */
${FONT_FACES.join('\n')}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: #111114; line-height: 1.35; overflow-wrap: anywhere;
  font-family: Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
h1, h2, .form {
  font-family: ${childFonts.map((_, index) => `Nunito${index}`).join()}, ui-rounded, system-ui, sans-serif;
  font-weight: 800; line-height: 1.2;
}
ol { list-style: none; }
img { object-fit: cover; }
.muted { color: #66666c; }
.meaning { white-space: pre-line; }
`;

export const LOGO = buildHtml`<svg class="logo" viewBox="0 0 100 100" aria-hidden="true">
<path fill="#FFD23F" d="M50 2c27.6 0 50 18.8 50 42S77.6 86 50 86c-4.7 0-9.2-.5-13.5-1.5L15.2 97.2c-1.4.8-3-.4-2.6-1.9l5-19.3C6.8 68.3 0 56.8 0 44 0 20.8 22.4 2 50 2Z"/>
<path stroke="#2A2205" stroke-width="7" stroke-linecap="round" d="M27 40.5v7M38.5 34v20M50 26v36M61.5 34v20M73 40.5v7"/>
</svg>`;

/** Returns a page up to and including its `<body>` tag. `styles` is trusted CSS. */
export function renderPageStart(title: string, { palette }: KeepsakeStyle, styles: string): Html {
  return buildHtml`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
:root { --accent: ${palette.accent}; --text: ${palette.text}; --tint: ${palette.tint}; --surface: ${palette.surface}; }
${{ markup: BASE_STYLES + styles }}
</style>
</head>
<body>
`;
}
