import { BASE_STYLES } from './base-styles';
import { CONTENT_STYLES } from './content-styles';

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<circle cx="32" cy="32" r="31" fill="#0A1628" stroke="#D4AF37" stroke-width="1.5"/>
<path d="M32 51V18M32 42c-9 0-15-4-15-11m15 11c9 0 15-4 15-11M32 33c-6 0-10-5-10-12m10 12c6 0 10-5 10-12M26 51h12" fill="none" stroke="#D4AF37" stroke-width="2" stroke-linecap="round"/>
<path d="M32 15h0M22 20h0M42 20h0M16.5 30h0M47.5 30h0" stroke="#D4AF37" stroke-width="8" stroke-linecap="round"/>
</svg>`;

/** The files that every site has in common. They hold nothing of a tree, so they need no password. */
export const SITE_ASSETS = new Map([
  ['style.css', { mimeType: 'text/css; charset=utf-8', content: BASE_STYLES + CONTENT_STYLES }],
  ['icon.svg', { mimeType: 'image/svg+xml', content: ICON }],
]);
