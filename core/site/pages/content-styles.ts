/** Cards, lists, the timeline and charts. */
export const CONTENT_STYLES = `
.cover {
  display: flex; flex-direction: column; align-items: center; gap: 14px; padding: clamp(32px, 6vw, 56px) 26px;
  border-radius: 16px; outline: 1px solid #D4AF3766; outline-offset: -10px; background: var(--cover); text-align: center;
}
.cover h1 { color: var(--gold); font-size: clamp(2rem, 6vw, 3.25rem); }
.cover p, .facts { color: var(--on-navy-muted); }
.cover .search { margin-top: 14px; }
.cover input { background: var(--page); }
.crest { max-width: 200px; max-height: 150px; border-radius: 8px; }
.emblem { width: 88px; }
.facts { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px; font-size: 1rem; }
.facts li { padding: 2px 14px; border: 1px solid #B8C5D64D; border-radius: 16px; }

.grid, .stack, .gallery { display: grid; gap: 10px; }
.grid { grid-template-columns: repeat(auto-fill, minmax(min(100%, 270px), 1fr)); }
.grid.narrow, .gallery { grid-template-columns: repeat(auto-fill, minmax(min(100%, 8.75rem), 1fr)); }
.grid > li { display: grid; }
.person, .entry, .letters a {
  border: 1px solid var(--border); border-radius: 12px; background: var(--card);
  color: var(--text); line-height: 1.3; text-decoration: none;
}
.person:hover, .entry:hover, .letters a:hover { border-color: var(--accent); }
.entry { padding: 12px 14px; }
.person { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 10px 14px; }

.sex-m { --tint: var(--male); }
.sex-f { --tint: var(--female); }
.sex-x { --tint: var(--other); }
.sex-u { --tint: var(--line); }
.avatar {
  display: grid; flex: none; place-items: center; width: 2.4em; height: 2.4em;
  border: 2px solid var(--tint); border-radius: 50%; background: color-mix(in srgb, var(--tint) 14%, var(--card));
  font-size: 1.2rem; font-weight: 600; object-fit: cover; object-position: 50% 25%;
}
span.avatar:empty {
  background-image:
    radial-gradient(circle at 50% 38%, var(--tint) 22%, transparent 24%),
    radial-gradient(circle at 50% 104%, var(--tint) 34%, transparent 36%);
}
.profile { display: flex; align-items: center; gap: 16px 28px; }
.profile .avatar { border-width: 3px; font-size: 4rem; }
.profile span.avatar { font-size: 2.75rem; }
.years { margin: 4px 0; color: var(--muted); font-size: 1.3rem; }

.timeline li { position: relative; padding: 0 0 22px 28px; }
.timeline li:last-child { padding-bottom: 0; }
.timeline li::before, .timeline li:not(:last-child)::after { content: ""; position: absolute; }
.timeline li::before { top: 8px; left: 0; width: 12px; height: 12px; border-radius: 50%; background: var(--gold); }
.timeline li::after { top: 24px; bottom: -4px; left: 5px; border-left: 2px solid var(--border); }
.timeline p a { display: inline-flex; align-items: center; min-height: 44px; margin-block: -4px; }
.references { display: flex; flex-wrap: wrap; gap: 0 16px; font-size: 0.95rem; }
.references a { color: var(--muted); }
.citations { padding-left: 52px; }
.citations li { padding: 6px 8px; border-radius: 8px; }
.citations li:target { outline: 2px solid var(--gold); }
.fields { display: grid; gap: 12px; }
.fields dt { color: var(--muted); font-size: 0.95rem; }

.children { margin-left: 36px; }
.children > li, .parents > li { position: relative; padding: 5px 0 5px var(--branch, 20px); }
.children > li::before, .parents > li::before, .parents::before {
  content: ""; position: absolute; top: calc(50% - 1px); left: 0; width: var(--branch, 20px); border-top: 2px solid var(--line);
}
.children > li::after, .parents > li::after { content: ""; position: absolute; inset: 0 auto 0 0; border-left: 2px solid var(--line); }
.parents > li:first-child::after { top: 50%; }
.children > li:last-child::after, .parents > li:last-child::after { bottom: 50%; }
.chart, .parents > li { display: grid; align-items: center; }
.chart { grid-template-columns: 30% 70%; }
.chart > .parents > li { grid-template-columns: calc(50% - var(--branch, 20px)) 1fr; }
.parents { position: relative; display: grid; grid-auto-rows: 1fr; padding-left: var(--branch, 20px); }
.chart .person { border-color: var(--tint); background: color-mix(in srgb, var(--tint) 7%, var(--card)); }
.chart > .person { border: 2px solid var(--gold); }

.gallery a { color: var(--text); text-decoration: none; }
.gallery img { display: block; width: 100%; aspect-ratio: 1; border-radius: 12px; background: var(--border); object-fit: cover; }
.gallery small { padding: 6px 2px; line-height: 1.3; }
.photo { align-self: flex-start; max-width: 100%; max-height: 80vh; border-radius: 12px; }

.letters { display: flex; flex-wrap: wrap; gap: 6px; }
.letters a { display: grid; place-items: center; min-width: 44px; min-height: 44px; font-weight: 600; }
.letter { display: grid; grid-template-columns: 44px 1fr; padding: 16px 0; border-top: 1px solid var(--border); }
.letter h2 { padding-top: 6px; font-size: 1.5rem; }
.pager { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 12px; text-align: center; }
.pager p { width: 100%; }

.bars { width: 100%; border-collapse: collapse; font-size: 1rem; font-variant-numeric: tabular-nums; }
.bars th { width: 7rem; padding: 5px 8px 5px 0; font-weight: inherit; text-align: left; }
.bars td:last-child { width: 1%; padding-left: 12px; color: var(--muted); text-align: right; white-space: nowrap; }
.bars svg { display: block; width: 100%; height: 16px; fill: var(--gold); }

@media (max-width: 720px) {
  .profile { flex-direction: column; text-align: center; }
  .chart { --branch: 10px; display: block; }
  .chart > .parents { padding-left: 14px; font-size: 1rem; }
  .chart > .parents::before, .parents .avatar { display: none; }
  .chart > .parents > li:first-child::after { top: 0; }
  .parents .person { padding: 8px 10px; }
  .parents .person:only-child { grid-column: 1 / -1; }
}
`;
