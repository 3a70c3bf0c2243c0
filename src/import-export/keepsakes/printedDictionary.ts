import { formatCount } from '@/domain/formatting';
import type { Profile, Version, Word } from '@/domain/types';
import type { PageLayout } from '@/services/printer/Printer';

import type { Yielder } from '../createYielder';
import { getSectionLetter, type DateLabeler, type KeepsakeStyle } from './dictionary';
import { buildHtml, type Html } from './html';
import { LOGO, renderPageStart } from './pageFrame';

// The cover stays a little short of the page, because the print engines round differently.
const COVER_HEIGHT_SHARE = 0.98;

export interface PrintedEntry {
  word: Word;
  /** Oldest first, and at least one. */
  versions: Version[];
  photoDataUri: string | null;
}

export interface PrintedVolume {
  profile: Profile;
  avatarDataUri: string | null;
  entries: PrintedEntry[];
  /** Null when the dictionary has one volume. */
  volumeNumber: number | null;
}

// Entries are plain blocks in one column: WebKit does not paginate CSS columns or grids.
function buildStyles({ width, height, margin }: PageLayout): string {
  return `
@page {
  size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-center { content: counter(page); font: 8pt system-ui, sans-serif; color: #66666c; }
}
@page :first { @bottom-center { content: none; } }
html { font-size: 10pt; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.cover {
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 14pt;
  aspect-ratio: ${width - 2 * margin} / ${(height - 2 * margin) * COVER_HEIGHT_SHARE};
  padding: 44pt 40pt 32pt; border-radius: 28pt; background: var(--surface); text-align: center;
  break-after: page;
}
.portrait { margin-top: auto; }
.portrait > * { width: 150pt; height: 150pt; }
.portrait img { border: 6pt solid #fff; border-radius: 50%; }
h1 { margin-top: 8pt; font-size: 44pt; line-height: 1.08; }
h1 .noun { display: block; color: var(--text); }
.summary { font-size: 13pt; line-height: 1.5; }
.samples { display: flex; flex-wrap: wrap; justify-content: center; gap: 7pt; margin-top: 18pt; }
.samples .form { padding: 6pt 13pt; border-radius: 15pt 15pt 15pt 3pt; background: #fff; font-size: 14pt; }
.imprint { display: flex; align-items: center; gap: 6pt; margin-top: auto; }
.imprint .logo { width: 15pt; }
.entry { break-inside: avoid; }
h2 { padding: 20pt 0 4pt; border-bottom: 1.5pt solid var(--accent); color: var(--text); font-size: 28pt; }
.cover + .entry h2 { padding-top: 0; }
.row { display: flex; align-items: flex-start; gap: 14pt; padding: 9pt 0; border-bottom: 0.5pt solid #dadadf; }
.headword { flex: 0 0 27%; }
h3 { padding-top: 3pt; font-size: 13pt; font-weight: 600; }
.meaning { margin-top: 2pt; font-size: 9pt; font-style: italic; }
.forms { display: flex; flex: 1; flex-wrap: wrap; gap: 7pt 8pt; }
.forms li { display: flex; gap: 8pt; break-inside: avoid; }
.forms li:not(:last-child)::after { content: "→"; padding-top: 4pt; color: var(--accent); }
.forms .form { color: var(--text); font-size: 18pt; }
.forms .muted { font-size: 9pt; }
.row img { flex: none; width: 84pt; height: 84pt; border-radius: 10pt; }
`;
}

/** Returns short first forms from across the volume. */
function pickCoverForms(entries: PrintedEntry[]): string[] {
  const [maxFormCount, maxFormLength] = [9, 14];
  const forms = entries.flatMap(({ word, versions: [version] }) =>
    version && version.childForm !== word.correctWord && version.childForm.length <= maxFormLength
      ? version.childForm
      : [],
  );
  const interval = Math.max(1, Math.floor(forms.length / maxFormCount));
  return forms.filter((_, index) => index % interval === 0).slice(0, maxFormCount);
}

function renderCover(volume: PrintedVolume, labelDate: DateLabeler): Html {
  const { profile, avatarDataUri, entries, volumeNumber } = volume;
  const dates = entries.flatMap(({ versions }) => versions.map(({ heardOn }) => heardOn)).sort();
  const dateRange = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])];
  return buildHtml`<section class="cover">
<div class="portrait">${avatarDataUri ? buildHtml`<img alt="" src="${avatarDataUri}">` : LOGO}</div>
<h1><bdi>${profile.name}</bdi>’s <span class="noun">dictionary</span></h1>
<p class="summary">${volumeNumber && `Part ${volumeNumber} · `}${formatCount(entries.length, 'word')}<br>
<span class="muted">${dateRange.map((date) => labelDate(date).date).join(' – ')}</span></p>
<p class="samples">${pickCoverForms(entries).map((form) => buildHtml`<bdi class="form">${form}</bdi>`)}</p>
<p class="imprint muted">${LOGO} Kept with Lellow</p>
</section>`;
}

function renderEntry(entry: PrintedEntry, heading: string | null, labelDate: DateLabeler): Html {
  const { word, versions, photoDataUri } = entry;
  const forms = versions.map(({ childForm, heardOn }) => {
    const { age, date } = labelDate(heardOn);
    return buildHtml`<li><div><p class="form"><bdi>${childForm}</bdi></p><p class="muted">${age ?? date}</p></div></li>`;
  });
  // The heading is inside the entry, so that it never ends a page alone.
  return buildHtml`<div class="entry">${heading && buildHtml`<h2>${heading}</h2>`}<div class="row">
<div class="headword"><h3><bdi>${word.correctWord}</bdi></h3>
${word.meaning && buildHtml`<p class="meaning muted"><bdi>${word.meaning}</bdi></p>`}</div>
<ol class="forms">${forms}</ol>
${photoDataUri && buildHtml`<img alt="" src="${photoDataUri}">`}
</div></div>`;
}

export async function renderPrintedDictionary(
  volume: PrintedVolume,
  options: {
    style: KeepsakeStyle;
    layout: PageLayout;
    labelDate: DateLabeler;
    yieldIfDue: Yielder;
  },
): Promise<string> {
  const { style, layout, labelDate, yieldIfDue } = options;
  const title = `${volume.profile.name}’s dictionary`;
  const sections = [
    renderPageStart(title, style, buildStyles(layout)),
    renderCover(volume, labelDate),
  ];
  let previousLetter: string | undefined;
  for (const entry of volume.entries) {
    const letter = getSectionLetter(entry.word.correctWord);
    sections.push(renderEntry(entry, letter === previousLetter ? null : letter, labelDate));
    previousLetter = letter;
    await yieldIfDue();
  }
  return buildHtml`${sections}</body></html>`.markup;
}
