import { formatEditLabel } from '@kinbough/core/history/revert-edit';
import type { EditSummary } from '@kinbough/core/store/history';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { formatAuthorAndTime } from './format-time';

function getEditIcon({ label, author }: EditSummary): IconName {
  if (label.undoneLabel) return 'arrow-undo-outline';
  return author ? 'people-outline' : 'create-outline';
}

export function EditRow({ edit }: { edit: EditSummary }): ReactElement {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const tree = useTree();
  const badge =
    edit.status === 'refused' ? (
      <Badge color="danger" label={locale.t('history:refused.badge')} />
    ) : (
      edit.hasSupersededValues && (
        <Badge color="warning" label={locale.t('history:conflict.badge')} />
      )
    );
  return (
    <ListRow
      icon={getEditIcon(edit)}
      iconColor="muted"
      title={formatEditLabel(edit.label, locale.t)}
      detail={formatAuthorAndTime(edit, locale)}
      trailing={badge}
      onPress={() => navigation.push('HistoryEdit', { treeId: tree.id, editId: edit.id })}
    />
  );
}
