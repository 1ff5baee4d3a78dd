import {
  EMBLEM_BRANCHES,
  EMBLEM_LEAF_TRANSFORMS,
  EMBLEM_SIZE,
  EMBLEM_STROKE_WIDTH,
  LEAF_PATH,
} from '../../brand/emblem-geometry';
import { BASE_STYLES } from './base-styles';
import { CONTENT_STYLES } from './content-styles';

const LEAVES = EMBLEM_LEAF_TRANSFORMS.map(
  (transform) => `<path d="${LEAF_PATH}" transform="${transform}"/>`,
);

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#0A1628"/>
<svg x="7" y="7" width="50" height="50" viewBox="0 0 ${EMBLEM_SIZE} ${EMBLEM_SIZE}" fill="#D4AF37">
<path d="${EMBLEM_BRANCHES}" fill="none" stroke="#D4AF37" stroke-width="${EMBLEM_STROKE_WIDTH}" stroke-linecap="round"/>
${LEAVES.join('')}
</svg>
</svg>`;

/** The files that every site has in common. They hold nothing of a tree, so they need no password. */
export const SITE_ASSETS = new Map([
  ['style.css', { mimeType: 'text/css; charset=utf-8', content: BASE_STYLES + CONTENT_STYLES }],
  ['icon.svg', { mimeType: 'image/svg+xml', content: ICON }],
]);
