import type { PersonEditorValues } from '@kinbough/core/editing/person-edit';
import { isBlankPerson } from '@kinbough/core/editing/person-form';
import { createRelativeValues, type RelativeValues } from '@kinbough/core/editing/relative-form';
import { getPartnerIds, type Family } from '@kinbough/core/model/family';
import { joinNames } from '@kinbough/core/profile/person-profile';
import { useFormikContext } from 'formik';
import { Fragment, type ReactElement } from 'react';
import { LinkSummary, RelativeFields } from '@/components/family/RelativeFields';
import { useLinkPreviews } from '@/components/family/use-link-previews';
import { Disclosure } from '@/components/form/Disclosure';
import { RemoveButton } from '@/components/form/RemoveButton';
import { useItemList } from '@/components/form/use-item-list';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { usePersonProfile } from './use-person-profile';

function StoredFamilies({ personId }: { personId: string }): ReactElement[] | null {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const profile = usePersonProfile(personId).data;
  if (!profile) return null;
  const renderFamily = (family: Family, role: 'childOf' | 'partnerOf'): ReactElement => {
    const names = joinNames(
      profile,
      getPartnerIds(family).filter((id) => id !== personId),
      t,
    );
    return (
      <ListRow
        key={role + family.id}
        title={t(`person:links.${role}`, { names, context: names ? undefined : 'unknown' })}
        detail={t('family:childCount', { count: family.children.length })}
        onPress={() => navigation.push('FamilyEditor', { treeId, familyId: family.id })}
      />
    );
  };
  return [
    ...profile.parentFamilies.map((family) => renderFamily(family, 'childOf')),
    ...profile.unions.map((family) => renderFamily(family, 'partnerOf')),
  ];
}

function NewLinks(): ReactElement {
  const { t } = useLocale();
  const tree = useTree();
  const { items, setItems, removeItem } = useItemList<RelativeValues>('relatives');
  const previews = useLinkPreviews();
  return (
    <>
      {items.map(({ id, newPerson }, index) => (
        <Fragment key={id}>
          <Divider />
          <RelativeFields name={`relatives.${index}`} preview={previews?.get(id)} />
          <LinkSummary name={`relatives.${index}`} preview={previews?.get(id)} />
          <RemoveButton
            label={t('person:links.remove')}
            isBlank={isBlankPerson(newPerson)}
            onRemove={() => removeItem(id)}
          />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('person:addRelative')}
        onPress={() => setItems([...items, createRelativeValues(tree.ids, 'parent')])}
      />
    </>
  );
}

/** The person's families, and the links to new or existing relatives that the form adds. */
export function FamilyLinksField(): ReactElement {
  const { t } = useLocale();
  const { values, errors } = useFormikContext<PersonEditorValues>();
  const count = values.relatives.length;
  return (
    <Disclosure
      icon="people-outline"
      title={t('person:sections.family')}
      detail={count > 0 ? t('person:counts.newLinks', { count }) : undefined}
      isForcedOpen={Boolean(errors.relatives)}
    >
      <StoredFamilies personId={values.person.id} />
      <NewLinks />
    </Disclosure>
  );
}
