export const INDEX_STYLES = `
html { color-scheme: light; scroll-padding-top: 7.5rem; }
body { background: #f7f7f9; font-size: 1.0625rem; }
a { color: inherit; text-decoration: none; }
:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
[hidden] { display: none !important; }
.column { max-width: 46rem; margin: 0 auto; padding: 0 1rem; }
header { padding: 3.5rem 0 2.5rem; background: var(--surface); text-align: center; }
header p { text-wrap: balance; }
header .logo, header img { width: 7rem; height: 7rem; }
header img { border: 5px solid #fff; border-radius: 50%; }
h1 { margin: 1rem 0 0.5rem; font-size: clamp(2rem, 8vw, 3.25rem); }
h1 .noun { color: var(--text); }
nav { position: sticky; top: 0; z-index: 1; padding-top: 0.75rem; border-bottom: 1px solid #e4e4e9; background: #fff; }
input { width: 100%; height: 2.75rem; padding: 0 1.125rem; border: 0; border-radius: 1.375rem; background: #efeff2; font: inherit; }
.letters { display: flex; overflow-x: auto; }
.letters a { flex: 1 0 2.75rem; color: var(--text); font-weight: 700; line-height: 3rem; text-align: center; white-space: nowrap; }
.letters a:hover { text-decoration: underline; }
@media (hover: hover) { .letters a { flex-basis: 1.5rem; } }
h2 { margin: 2rem 0.25rem 0.5rem; color: var(--text); font-size: 2rem; }
article {
  display: flex; flex-direction: column-reverse; margin-bottom: 0.75rem; overflow: hidden;
  border-radius: 1.25rem; background: #fff; content-visibility: auto; contain-intrinsic-size: auto 10rem;
}
article > div { flex: auto; min-width: 0; padding: 1rem 1.25rem 0.75rem; }
h3 { font-size: 1.25rem; font-weight: 650; }
ol { margin-top: 0.25rem; }
.photo img { display: block; width: 100%; aspect-ratio: 3 / 2; }
@media (min-width: 40rem) {
  article { flex-direction: row; align-items: flex-start; }
  .photo { margin: 1.25rem 1.25rem 1.25rem 0; }
  .photo img { width: 12rem; aspect-ratio: 1; border-radius: 0.875rem; }
}
.take { display: flex; align-items: center; gap: 0.875rem; margin: 0 -0.5rem; padding: 0.5rem; border-radius: 1rem; }
a.take:hover, .playing { background: var(--surface); }
.take div { flex: 1; min-width: 0; }
.take .muted { font-size: 0.875rem; }
.form { font-size: 1.5rem; }
.replaced .form { font-size: 1.125rem; }
.button { display: grid; flex: none; place-items: center; width: 2.75rem; height: 2.75rem; border-radius: 50%; }
.button::before { content: ""; width: 0.5rem; height: 0.5rem; border-radius: 50%; background: #c4c4ca; }
a .button { background: var(--tint); }
a .button::before {
  width: 0.875rem; height: 1rem; margin-left: 0.2rem; border-radius: 0; background: var(--text);
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}
a.playing .button { background: var(--accent); }
a.playing .button::before { height: 0.875rem; margin: 0; border-radius: 3px; background: #fff; clip-path: none; }
.take svg { flex: none; width: clamp(4rem, 18vw, 7.5rem); stroke: var(--accent); stroke-width: 2.2; stroke-linecap: round; }
@media (max-width: 26rem) { .take svg { display: none; } }
#no-match { padding: 3rem 0; text-align: center; }
#problem { position: fixed; inset: auto 1rem 1rem; max-width: 30rem; margin: auto; padding: 1rem 1.25rem; border-radius: 1rem; background: #111114; color: #fff; }
footer { padding: 2.5rem 0 3rem; font-size: 0.875rem; text-align: center; }
footer .logo { width: 2rem; }
footer a { text-decoration: underline; }
`;

// A string, because Hermes keeps no source text for functions. Without scripts each recording is
// still a link, whose #t= fragment holds the trim range.
export const INDEX_SCRIPT = String.raw`
const player = document.querySelector('audio');
const problem = document.getElementById('problem');
const search = document.querySelector('input');
let activeLink = null;

function stopPlayback() {
  player.pause();
  if (activeLink) activeLink.classList.remove('playing');
  activeLink = null;
}

document.addEventListener('click', (event) => {
  const link = event.target.closest('a.take');
  if (!link) return;
  event.preventDefault();
  const wasActive = link === activeLink;
  stopPlayback();
  problem.hidden = true;
  if (wasActive) return;
  activeLink = link;
  link.classList.add('playing');
  player.src = link.href;
  player.play().catch(() => {});
});

// A browser checks the end of the fragment only a few times a second.
player.addEventListener('playing', function watchEnd() {
  if (!activeLink || player.paused) return;
  if (player.currentTime >= Number(activeLink.hash.split(',')[1])) stopPlayback();
  else requestAnimationFrame(watchEnd);
});
player.addEventListener('pause', () => player.paused && stopPlayback());
player.addEventListener('error', () => {
  stopPlayback();
  problem.hidden = false;
});

const foldText = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').toLowerCase();
const getSearchText = (article) =>
  foldText([...article.querySelectorAll('bdi')].map((text) => text.textContent).join('\n'));
let searchIndex;

search.hidden = false;
search.addEventListener('input', () => {
  searchIndex = searchIndex || [...document.querySelectorAll('article')].map((article) => [article, getSearchText(article)]);
  const query = foldText(search.value.trim());
  for (const [article, text] of searchIndex) article.hidden = !text.includes(query);
  for (const heading of document.querySelectorAll('h2')) heading.hidden = query !== '';
  document.querySelector('.letters').style.visibility = query ? 'hidden' : '';
  document.querySelector('main').style.paddingTop = query ? '1rem' : '';
  document.getElementById('no-match').hidden = !query || searchIndex.some(([article]) => !article.hidden);
});
`;
