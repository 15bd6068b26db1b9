import { postToApp } from './app-bridge.js';
import { hourCycle } from './page-options.js';

const MAX_LINK_COUNT = 10;

const menu = document.getElementById('release-menu');
const links = document.getElementById('release-links');
const timeFormat = new Intl.DateTimeFormat('es-PR', {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
  hourCycle,
});

function openRelease(release) {
  menu.hidden = true;
  postToApp({ type: 'openEvent', eventId: release.eventId });
}

function createMenuItem(release) {
  const caption = document.createElement('small');
  caption.textContent = `${release.currency} · ${timeFormat.format(release.time)}`;
  const button = document.createElement('button');
  button.append(release.title, caption);
  button.addEventListener('click', () => openRelease(release));
  return button;
}

/** Opens a single release, lists several to choose from, and closes the list for none. */
export function selectReleases(releases) {
  menu.replaceChildren(...releases.map(createMenuItem));
  menu.hidden = releases.length === 0;
  if (releases.length === 1) openRelease(releases[0]);
}

/** Lists the newest releases for screen readers, which cannot reach the markers on the canvas. */
export function drawReleaseLinks(releases) {
  const items = releases.slice(-MAX_LINK_COUNT).reverse().map(createMenuItem);
  for (const item of items) item.setAttribute('role', 'link');
  links.hidden = items.length === 0;
  // Replacing an unchanged list would reset the screen reader's focus at each new candle.
  const text = items.map((item) => item.textContent).join('');
  if (text !== links.textContent) links.replaceChildren(...items);
}
