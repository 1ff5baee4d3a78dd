import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import type { Citation } from '@kinbough/core/model/entry';
import type { ReactElement } from 'react';
import { MediaStrip } from '@/components/media/MediaStrip';
import { NoteList } from '@/components/notes/NoteList';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextCard } from '@/components/ui/TextCard';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';
import { getCitationDetail, getCitationTitle } from './source-texts';

function CitationView({ citation }: { citation: Citation }): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const source = useRecord('source', citation.sourceId).data;
  const title = getCitationTitle(citation, source, t);
  const detail = getCitationDetail(citation, t);
  const { transcription, media, notes } = citation;
  const unread = getUnreadDetails(citation);
  return (
    <Column $gap="sm">
      {source && (
        <ListRow
          icon="book-outline"
          title={title}
          detail={detail}
          onPress={() => navigation.push('Source', { treeId, sourceId: source.id })}
        />
      )}
      {source === null && <TextCard title={title} detail={detail} />}
      {transcription || media || notes || unread.length > 0 ? (
        <Column $gap="sm" style={{ paddingLeft: SPACING.lg }}>
          {transcription ? (
            <Text selectable color="secondary" style={{ fontStyle: 'italic' }}>
              {transcription}
            </Text>
          ) : null}
          <MediaStrip links={media} />
          <NoteList notes={notes} unread={unread} />
        </Column>
      ) : null}
    </Column>
  );
}

/** An entry's citations. Renders nothing without any. */
export function CitationList({ citations }: { citations?: Citation[] }): ReactElement | null {
  if (!citations?.length) return null;
  return (
    <Column $gap="sm">
      {citations.map((citation) => (
        <CitationView key={citation.id} citation={citation} />
      ))}
    </Column>
  );
}
