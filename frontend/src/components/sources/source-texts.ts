import type { Translate } from '@kinbough/core/i18n/locale';
import type { Citation } from '@kinbough/core/model/entry';
import type { Source } from '@kinbough/core/model/source';

export function getSourceTitle(source: Source | null | undefined, t: Translate): string {
  return source?.title || source?.author || source?.publication || t('library:sources.untitled');
}

export function getCitationTitle(
  citation: Citation,
  source: Source | null | undefined,
  t: Translate,
): string {
  return (!source && citation.sourceText) || getSourceTitle(source, t);
}

/** Summarises a citation's page, quality and hidden flag in one line. */
export function getCitationDetail(
  { page, quality, hiddenFromExport }: Citation,
  t: Translate,
): string {
  return [
    page,
    quality !== undefined && t(`model:quality.${quality}`),
    hiddenFromExport && t('library:hiddenFromExports'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the source's address when it is a web page. Imported files can name any other scheme. */
export function getWebAddress({ url = '' }: Pick<Source, 'url'>): string | undefined {
  if (/^https?:\/\/\S+$/i.test(url)) return url;
  return /^www\.\S+$/i.test(url) ? `https://${url}` : undefined;
}
