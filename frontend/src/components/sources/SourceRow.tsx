import type { Source } from '@kinbough/core/model/source';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { getSourceTitle } from './source-texts';

export function SourceRow({
  source,
  ...props
}: Omit<ListRowProps, 'title'> & { source: Source }): ReactElement {
  const { t } = useLocale();
  return (
    <ListRow
      {...props}
      icon={source.hiddenFromExport ? 'eye-off-outline' : 'book-outline'}
      title={getSourceTitle(source, t)}
      detail={[source.author, source.repository].filter(Boolean).join(' · ')}
    />
  );
}
