import type { Source } from '@kinbough/core/model/source';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { getSourceTitle } from './source-texts';

const MAX_EXCERPT_LENGTH = 80;

export function SourceRow({
  source,
  ...props
}: Omit<ListRowProps, 'title'> & { source: Source }): ReactElement {
  const { t } = useLocale();
  // Its text is all that tells an untitled source from the next.
  const excerpt = !source.title && truncate(source.text, { length: MAX_EXCERPT_LENGTH });
  return (
    <ListRow
      {...props}
      icon={source.hiddenFromExport ? 'eye-off-outline' : 'book-outline'}
      title={getSourceTitle(source, t)}
      detail={[source.author, source.repository, excerpt].filter(Boolean).join(' · ')}
    />
  );
}
