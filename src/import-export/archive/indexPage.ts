import { toCalendarDate } from '@/domain/calendarDate';
import { formatCount, joinDetails } from '@/domain/formatting';
import { getPlaybackLevels, getPlaybackRange, resampleLevels } from '@/domain/recording';
import type { CalendarDate, Draft, Profile, Recording } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';

import {
  getSectionLetter,
  listShownVersions,
  type DateLabeler,
  type KeepsakeStyle,
} from '../keepsakes/dictionary';
import { buildHtml, type Html } from '../keepsakes/html';
import { LOGO, renderPageStart } from '../keepsakes/pageFrame';
import { INDEX_SCRIPT, INDEX_STYLES } from './indexPageAssets';
import type { MediaPathLookup } from './mediaPaths';

const WAVEFORM = { barCount: 24, barSpacing: 4, height: 28 };
const DRAFTS_HEADING = 'Still to name';

interface Take {
  label: string;
  details: string;
  path: string | undefined;
  /** Null for a replaced recording, of which History keeps only the file. */
  audio: Recording | null;
}

interface PageSummary {
  avatarPath: string | undefined;
  /** Null when the export has one part. */
  partNumber: number | null;
  exportedOn: CalendarDate;
}

/** Renders index.html in pieces, so that the whole page is never in memory. */
export interface IndexPage {
  renderWord(bundle: WordBundle, getPath: MediaPathLookup): string;
  renderDraft(draft: Draft, getPath: MediaPathLookup): string;
  /** Returns what goes around the pieces rendered so far. */
  renderFrame(summary: PageSummary): { start: string; end: string };
}

const encodePath = (path: string): string => path.split('/').map(encodeURIComponent).join('/');

function renderWaveform(audio: Recording): Html | null {
  const levels = getPlaybackLevels(audio);
  if (!levels) return null;
  const { barCount, barSpacing, height } = WAVEFORM;
  const bars = resampleLevels(levels, barCount).map((level, index) => {
    const halfHeight = Math.round(level * (height / 2 - 2));
    return `M${(index + 0.5) * barSpacing} ${height / 2 - halfHeight}v${halfHeight * 2}`;
  });
  return buildHtml`<svg viewBox="0 0 ${barCount * barSpacing} ${height}" aria-hidden="true"><path d="${bars.join('')}"/></svg>`;
}

function getTrimFragment(audio: Recording | null): string {
  if (!audio || (audio.trimStartMs === null && audio.trimEndMs === null)) return '';
  const { startMs, endMs } = getPlaybackRange(audio);
  return `#t=${startMs / 1000},${endMs / 1000}`;
}

function renderTake({ label, details, path, audio }: Take): Html {
  const content = buildHtml`<span class="button"></span><div><p class="form"><bdi>${label}</bdi></p><p class="muted">${details}</p></div>`;
  if (!path) return buildHtml`<li class="take">${content}</li>`;
  const href = encodePath(path) + getTrimFragment(audio);
  return buildHtml`<li><a class="take${!audio && ' replaced'}" href="${href}" aria-label="Play ${label}, ${details}">${content}${audio && renderWaveform(audio)}</a></li>`;
}

function listTakes(bundle: WordBundle, labelDate: DateLabeler, getPath: MediaPathLookup): Take[] {
  return listShownVersions(bundle).flatMap(({ id, childForm: label, heardOn, audio }) => {
    const { age, date } = labelDate(heardOn);
    const path = getPath(audio?.mediaId);
    const details = joinDetails(age, date, audio && !path && 'Recording missing');
    const replacedTakes = bundle.historyEvents
      .filter(({ versionId, oldMediaId }) => versionId === id && getPath(oldMediaId))
      .map(({ oldMediaId }) => ({
        label,
        details: 'An earlier recording',
        path: getPath(oldMediaId),
        audio: null,
      }));
    return [{ label, details, path, audio }, ...replacedTakes];
  });
}

export function createIndexPage(
  profile: Profile,
  style: KeepsakeStyle,
  labelDate: DateLabeler,
): IndexPage {
  const headings: string[] = [];
  let wordCount = 0;
  let recordingCount = 0;

  function renderArticle(heading: string, takes: Take[], headword?: Html, photo?: Html): string {
    recordingCount += takes.filter(({ path }) => path).length;
    const isNewSection = heading !== headings.at(-1);
    if (isNewSection) headings.push(heading);
    return buildHtml`${isNewSection && buildHtml`<h2 id="section-${headings.length}">${heading}</h2>`}
<article><div>${headword}<ol>${takes.map(renderTake)}</ol></div>${photo}</article>`.markup;
  }

  return {
    renderWord(bundle, getPath) {
      const takes = listTakes(bundle, labelDate, getPath);
      if (takes.length === 0) return '';
      wordCount += 1;
      const { correctWord, meaning, photoMediaId } = bundle.word;
      const photoUrl = encodePath(getPath(photoMediaId) ?? '');
      const headword = buildHtml`<h3><bdi>${correctWord}</bdi></h3>
${meaning && buildHtml`<p class="meaning muted"><bdi>${meaning}</bdi></p>`}`;
      const photo = buildHtml`<a class="photo" href="${photoUrl}"><img loading="lazy" alt="Photo for ${correctWord}" src="${photoUrl}"></a>`;
      const letter = getSectionLetter(correctWord);
      return renderArticle(letter, takes, headword, photoUrl ? photo : undefined);
    },

    renderDraft({ audio, createdAt }, getPath) {
      const { age, date } = labelDate(toCalendarDate(createdAt));
      const details = joinDetails(age, date);
      const take = { label: 'A recording', details, path: getPath(audio.mediaId), audio };
      return renderArticle(DRAFTS_HEADING, [take]);
    },

    renderFrame({ avatarPath, partNumber, exportedOn }) {
      const summary = joinDetails(
        partNumber !== null && `Part ${partNumber}`,
        formatCount(wordCount, 'word'),
        formatCount(recordingCount, 'recording'),
        profile.birthDate && `Born ${labelDate(profile.birthDate).date}`,
      );
      const links = headings.map(
        (heading, index) =>
          buildHtml`<a href="#section-${index + 1}" aria-label="${heading}">${heading === DRAFTS_HEADING ? '…' : heading}</a>`,
      );
      const start = buildHtml`${renderPageStart(`${profile.name}’s dictionary`, style, INDEX_STYLES)}
<header><div class="column">
${avatarPath ? buildHtml`<img alt="" src="${encodePath(avatarPath)}">` : LOGO}
<h1><bdi>${profile.name}</bdi>’s <span class="noun">dictionary</span></h1>
<p class="muted">${summary}</p>
</div></header>
<nav><div class="column">
<input type="search" placeholder="Search words" aria-label="Search words" hidden>
<div class="letters">${links}</div>
</div></nav>
<main class="column">`;
      const end = buildHtml`
<p id="no-match" class="muted" role="status" hidden>No word matches that.</p>
</main>
<footer class="muted"><div class="column">${LOGO}
<p>Saved from Lellow on ${labelDate(exportedOn).date}. Keep this page in its folder, with the recordings.</p>
<p><a href="words.csv">Open the words as a spreadsheet</a></p>
</div></footer>
<p id="problem" role="alert" hidden>That recording wouldn’t play. Unzip the whole archive first, then open this page from the unzipped folder.</p>
<audio></audio>
<script>${{ markup: INDEX_SCRIPT }}</script>
</body>
</html>
`;
      return { start: start.markup, end: end.markup };
    },
  };
}
