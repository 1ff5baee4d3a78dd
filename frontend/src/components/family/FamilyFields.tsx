import { createEditLabel } from '@kinbough/core/editing/edit-labels';
import { stampChildOrder } from '@kinbough/core/editing/reorder-children';
import { getPartnerIds, getRelationToParent, type ChildLink } from '@kinbough/core/model/family';
import { getDisplayName } from '@kinbough/core/model/names';
import { deleteRecord } from '@kinbough/core/store/changes';
import { useFormikContext } from 'formik';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { OtherEventsField, PinnedEventsField } from '@/components/events/EventsField';
import { AnnotationFields, HiddenFlagField } from '@/components/form/AnnotationFields';
import { useCommitAndClose } from '@/components/form/editor-context';
import { FormWarnings } from '@/components/form/FormWarnings';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/layout';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { confirmAction } from '@/state/overlays';
import { AddMemberButtons } from './AddMemberButtons';
import { ChildLinkSheet } from './ChildLinkSheet';
import { MemberCard } from './MemberCard';
import { NewMemberSheet } from './NewMemberSheet';
import { PartnersField } from './PartnersField';
import { useFamilyForm } from './use-family-form';

function DeleteFamilyButton(): ReactElement {
  const { t } = useLocale();
  const { family, persons } = useFamilyForm();
  const commitAndClose = useCommitAndClose();
  const deleteFamily = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('family:delete.question'),
      message: t('family:delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const partners = getPartnerIds(family).flatMap((id) => persons.get(id) ?? []);
    await commitAndClose({
      label: createEditLabel('familyDeleted', partners),
      changes: [deleteRecord(family)],
    });
  };
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('family:delete.action')}
      onPress={deleteFamily}
    />
  );
}

/** The body of the Family editor. */
export function FamilyFields(): ReactElement {
  const { t } = useLocale();
  const { setFieldValue } = useFormikContext();
  const { family, persons } = useFamilyForm();
  const [editedChildId, setEditedChildId] = useState<string>();

  const getChildName = ({ childId }: ChildLink): string => {
    const child = persons.get(childId);
    return child ? getDisplayName(child, t) : t('model:unnamed');
  };
  const describeLink = (link: ChildLink): string => {
    const relations = uniq(
      getPartnerIds(family).map((id) => getRelationToParent(family, link, id)),
    );
    const isByBirth = relations.every((relation) => relation === 'birth');
    return [
      !isByBirth && relations.map((relation) => t(`model:relation.${relation}`)).join(' / '),
      link.hiddenFromExport && t('person:privacy.hidden'),
    ]
      .filter(Boolean)
      .join(' · ');
  };

  return (
    <>
      <ReorderableList
        items={family.children}
        getLabel={getChildName}
        onReorder={(links) => void setFieldValue('family.children', stampChildOrder(links))}
        renderItem={(link, { handle }) => (
          <MemberCard person={persons.get(link.childId)} detail={describeLink(link)}>
            <IconButton
              icon="create-outline"
              size={22}
              label={t('family:editLink', { name: getChildName(link) })}
              onPress={() => setEditedChildId(link.childId)}
            />
            {family.children.length > 1 && handle}
          </MemberCard>
        )}
        header={
          <>
            <PartnersField />
            <PinnedEventsField ownerName="family" ownerKind="family" />
            <Section isForm title={t('family:children')}>
              {family.children.length > 1 && (
                <Text variant="detail" color="muted">
                  {t('family:orderHint')}
                </Text>
              )}
            </Section>
          </>
        }
        footer={
          <>
            <Column $gap="sm">
              <AddMemberButtons role="child" />
              <FormWarnings />
            </Column>
            <OtherEventsField ownerName="family" ownerKind="family" />
            <Section isForm title={t('person:sections.more')}>
              <Column $gap="sm">
                <AnnotationFields name="family" />
                <HiddenFlagField name="family" detail={t('family:hideDetail')} />
              </Column>
            </Section>
            <DeleteFamilyButton />
          </>
        }
      />
      <ChildLinkSheet childId={editedChildId} onClose={() => setEditedChildId(undefined)} />
      <NewMemberSheet />
    </>
  );
}
