import { describeCandidate, getPreviewName } from '@kinbough/core/editing/describe-link';
import type { LinkPreview } from '@kinbough/core/editing/link-preview';
import { NEW_FAMILY } from '@kinbough/core/editing/link-relatives';
import {
  getChildIds,
  getOtherPartnerId,
  getPartnerIds,
  getRelationToParent,
  type FamilyType,
} from '@kinbough/core/model/family';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { PinnedEventsField } from '@/components/events/EventsField';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { getFamilyTypeChoices } from './choices';
import { RelationField } from './RelationField';

interface LinkOptionProps {
  /** The Formik field that holds the `RelativeValues`. */
  name: string;
  preview: LinkPreview;
}

function FamilyField({ name, preview }: LinkOptionProps): ReactElement {
  const { t } = useLocale();
  const [, , { setValue }] = useField<string>(`${name}.familyId`);
  return (
    <SelectField
      label={t('family:relative.family')}
      choices={[
        ...preview.candidates.map((family) => ({
          value: family.id,
          ...describeCandidate(preview, family, t),
        })),
        { value: NEW_FAMILY, label: t(`family:relative.newFamily.${preview.kind}`) },
      ]}
      value={preview.previousFamily?.id ?? NEW_FAMILY}
      onChange={(familyId) => void setValue(familyId)}
    />
  );
}

function ParentRelationFields({ name, preview }: LinkOptionProps): ReactElement {
  const { t } = useLocale();
  const { kind, personId, relativeId, family, previousFamily } = preview;
  const [parentId, childId] = kind === 'parent' ? [relativeId, personId] : [personId, relativeId];
  const otherParentId = getOtherPartnerId(family, parentId);
  const link = family.children.find((child) => child.childId === childId);
  const wasChildBefore = previousFamily && getChildIds(previousFamily).includes(childId);
  if (!otherParentId || !link || wasChildBefore)
    return <RelationField name={`${name}.relation`} label={t('family:relative.relation')} />;
  const getLabel = (id: string): string =>
    t('family:relationTo', { name: getPreviewName(preview, id, t) });
  return (
    <>
      <RelationField name={`${name}.relation`} label={getLabel(parentId)} />
      <RelationField
        name={`${name}.otherRelation`}
        label={getLabel(otherParentId)}
        defaultRelation={getRelationToParent(family, link, otherParentId)}
      />
    </>
  );
}

/** The choices that a link needs: a marriage, which family, and the kind of partnership or parentage. */
export function LinkOptionFields(props: LinkOptionProps): ReactElement {
  const { name, preview } = props;
  const { kind, family, candidates } = preview;
  const hasOptions = kind !== 'sibling' || candidates.length > 0;
  const { t } = useLocale();
  const [{ value: familyType }, , { setValue: setFamilyType }] = useField<FamilyType | undefined>(
    `${name}.familyType`,
  );
  return (
    <>
      {kind === 'partner' && (
        <PinnedEventsField isShort ownerName={`${name}.union`} ownerKind="family" />
      )}
      {hasOptions && (
        <Section isForm title={t('family:relative.link')}>
          {candidates.length > 0 && <FamilyField {...props} />}
          {(kind === 'parent' || kind === 'child') && <ParentRelationFields {...props} />}
          {kind === 'partner' && (
            <ChoiceTiles
              label={t('family:type')}
              choices={getFamilyTypeChoices(t)}
              value={familyType ?? family.type}
              onChange={(type) => void setFamilyType(type)}
            />
          )}
          {kind === 'partner' && family.children.length > 0 && (
            <RelationField
              name={`${name}.relation`}
              label={t('family:relative.relationToChildren')}
            />
          )}
          {kind === 'sibling' && getPartnerIds(family).length > 0 && (
            <RelationField
              name={`${name}.relation`}
              label={t('family:relative.relationToParents')}
            />
          )}
        </Section>
      )}
    </>
  );
}
