import type { RecordKind } from '@kinbough/core/model/record';
import type { IconName } from '@/components/ui/Icon';

export const RECORD_ICONS: Record<RecordKind, IconName> = {
  settings: 'leaf-outline',
  person: 'person-outline',
  family: 'people-outline',
  place: 'location-outline',
  source: 'library-outline',
  media: 'image-outline',
  todo: 'checkbox-outline',
  chart: 'git-network-outline',
  report: 'document-text-outline',
  book: 'book-outline',
  unread: 'code-outline',
  dismissal: 'checkmark-outline',
  memberKey: 'key-outline',
};
