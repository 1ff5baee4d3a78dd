import { formatDate } from '@kinbough/core/dates/format-date';
import type { Locale } from '@kinbough/core/i18n/locale';
import { getMediaTitle } from '@kinbough/core/media/media-names';
import { getEventLabel } from '@kinbough/core/model/event-label';
import { getPartnerIds, type Family } from '@kinbough/core/model/family';
import { getDisplayName } from '@kinbough/core/model/names';
import type { RecordUse, Referrer } from '@kinbough/core/records/record-uses';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/people/Avatar';
import { PersonRow } from '@/components/people/PersonRow';
import { getSourceTitle } from '@/components/sources/source-texts';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';

const LEADING_SIZE = 48;

function describeUse({ event, itemKind, citation }: RecordUse, locale: Locale): string {
  return [
    itemKind && locale.t(`library:citations.itemKinds.${itemKind}`),
    event && getEventLabel(event, locale.t),
    formatDate(event?.date, locale),
    citation?.page,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A family has no page of its own, so its row opens its first member. */
function FamilyRow({ family, detail }: { family: Family; detail: string }): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const partnerIds = getPartnerIds(family);
  const partnersById = useTreeQuery(['referrerPartners', partnerIds], (tree) =>
    tree.getRecords('person', partnerIds),
  ).data;
  const partners = partnerIds.flatMap((id) => partnersById?.get(id) ?? []);
  const [first, second] = partners.map((partner) => getDisplayName(partner, t));
  const personId = partners.at(0)?.id ?? family.children.at(0)?.childId;
  return (
    <ListRow
      leading={<IconDisc name="people-outline" size={LEADING_SIZE} />}
      title={
        second
          ? t('kinship:couple', { name: first, otherName: second })
          : (first ?? t('model:kind.family'))
      }
      detail={detail}
      disabled={!personId}
      onPress={() => personId && navigation.push('Person', { treeId, personId })}
    />
  );
}

/** A record that uses a place, source or picture, and where it does. */
export function ReferrerRow({ record, uses }: Referrer): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const detail = uniq(uses.map((use) => describeUse(use, locale)))
    .filter(Boolean)
    .join('\n');
  const renderRow = (icon: IconName, title: string, onPress: () => void): ReactElement => (
    <ListRow
      leading={<IconDisc name={icon} size={LEADING_SIZE} />}
      title={title}
      detail={detail}
      onPress={onPress}
    />
  );

  switch (record.kind) {
    case 'person': {
      const openPerson = (): void => navigation.push('Person', { treeId, personId: record.id });
      if (!detail) return <PersonRow person={record} onPress={openPerson} />;
      return (
        <ListRow
          leading={<Avatar person={record} />}
          title={getDisplayName(record, t)}
          detail={detail}
          onPress={openPerson}
        />
      );
    }
    case 'family':
      return <FamilyRow family={record} detail={detail} />;
    case 'place':
      return renderRow('location-outline', record.name, () =>
        navigation.push('Place', { treeId, placeId: record.id }),
      );
    case 'source':
      return renderRow('book-outline', getSourceTitle(record, t), () =>
        navigation.push('Source', { treeId, sourceId: record.id }),
      );
    case 'media':
      return renderRow('image-outline', getMediaTitle(record, t), () =>
        navigation.push('Media', { treeId, mediaId: record.id }),
      );
    default:
      return (
        <Card>
          <Text>
            {t(
              record.kind === 'settings'
                ? 'library:treeDetails.title'
                : `model:kind.${record.kind}`,
            )}
          </Text>
        </Card>
      );
  }
}
