import type { RelativeKind } from '@kinbough/core/editing/link-relatives';
import {
  getOtherPartnerId,
  getPartnerIds,
  getRelationToParent,
  type Family,
} from '@kinbough/core/model/family';
import { joinNames } from '@kinbough/core/profile/person-profile';
import type { PropsWithChildren, ReactElement } from 'react';
import { SectionButton } from '@/components/form/SectionButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation, type RouteParams } from '@/navigation/routes';
import { FoldedAnnotations } from './EntryAnnotations';
import { RelativeRow } from './RelativeRow';
import type { ProfileProps } from './use-person-profile';

type AddButtonProps = ProfileProps & { relation: RelativeKind } & Pick<
    RouteParams['AddRelative'],
    'sex' | 'familyId'
  >;

function AddButton({ profile, ...params }: AddButtonProps): ReactElement | null {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  if (!useCanEdit()) return null;
  return (
    <Button
      isPill
      variant="neutral"
      icon="add"
      label={t(`person:add.${params.relation}`, { context: params.sex })}
      onPress={() =>
        navigation.navigate('AddRelative', { treeId, personId: profile.person.id, ...params })
      }
    />
  );
}

interface FamilySectionProps extends ProfileProps, PropsWithChildren {
  title: string;
  family: Family;
}

function FamilySection({ profile, title, family, children }: FamilySectionProps): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const names = joinNames(profile, getPartnerIds(family), t);
  const editButton = useCanEdit() && (
    <SectionButton
      label={t('family:edit')}
      aria-label={names ? t('family:editOf', { names }) : undefined}
      onPress={() => navigation.navigate('FamilyEditor', { treeId, familyId: family.id })}
    />
  );
  return (
    <Section title={title} action={editButton}>
      {family.hiddenFromExport && (
        <Row>
          <Badge color="muted" label={t('person:privacy.hidden')} />
        </Row>
      )}
      {children}
    </Section>
  );
}

function ParentFamilySection({ profile, family }: ProfileProps & { family: Family }): ReactElement {
  const { t } = useLocale();
  const link = family.children.find(({ childId }) => childId === profile.person.id);
  const parents = getPartnerIds(family).flatMap((id) => profile.persons.get(id) ?? []);
  const missingSexes = (['m', 'f'] as const).filter(
    (sex) => parents.length < 2 && parents[0]?.sex !== sex,
  );
  return (
    <FamilySection profile={profile} family={family} title={t('person:sections.parents')}>
      {parents.map((parent) => (
        <RelativeRow
          key={parent.id}
          person={parent}
          detail={t(`person:parent.${getRelationToParent(family, link ?? {}, parent.id)}`, {
            context: parent.sex,
          })}
        />
      ))}
      {parents.length === 0 && <Text color="muted">{t('person:noParents')}</Text>}
      {link && <FoldedAnnotations title={t('person:parentageDetails')} entry={link} />}
      {missingSexes.length > 0 && (
        <Row $wrap $gap="sm">
          {missingSexes.map((sex) => (
            <AddButton
              key={sex}
              profile={profile}
              relation="parent"
              sex={sex}
              familyId={family.id}
            />
          ))}
        </Row>
      )}
    </FamilySection>
  );
}

function UnionSection({ profile, family }: ProfileProps & { family: Family }): ReactElement {
  const { t } = useLocale();
  const personId = profile.person.id;
  const partner = profile.persons.get(getOtherPartnerId(family, personId) ?? '');
  const hasEnded = family.events.some(({ type }) => type === 'divorce' || type === 'annulment');
  const title = t(
    family.children.length === 0 ? 'person:sections.partner' : 'person:sections.union',
    { context: partner ? undefined : 'single' },
  );
  return (
    <FamilySection profile={profile} family={family} title={title}>
      <RelativeRow
        person={partner}
        detail={t(`person:partner.${hasEnded ? 'former' : family.type}`, { context: partner?.sex })}
      />
      {family.children.map((link) => {
        const child = profile.persons.get(link.childId);
        const relation = getRelationToParent(family, link, personId);
        return (
          <RelativeRow
            key={link.id}
            person={child}
            detail={t(`person:child.${relation}`, { context: child?.sex })}
          />
        );
      })}
      <FoldedAnnotations title={t('person:familyDetails')} entry={family} />
      <Row $wrap $gap="sm">
        <AddButton profile={profile} relation="child" familyId={family.id} />
        {!partner && <AddButton profile={profile} relation="partner" familyId={family.id} />}
      </Row>
    </FamilySection>
  );
}

/** A person's parents, siblings, and each union with its children. */
export function FamilySections({ profile }: ProfileProps): ReactElement {
  const { t } = useLocale();
  const canEdit = useCanEdit();
  const { parentFamilies, siblings, unions } = profile;
  return (
    <>
      {parentFamilies.map((family) => (
        <ParentFamilySection key={family.id} profile={profile} family={family} />
      ))}
      {canEdit && parentFamilies.length === 0 && (
        <Section title={t('person:sections.parents')}>
          <Row $wrap $gap="sm">
            <AddButton profile={profile} relation="parent" sex="m" />
            <AddButton profile={profile} relation="parent" sex="f" />
          </Row>
        </Section>
      )}
      {siblings.length > 0 && (
        <Section title={t('person:sections.siblings')}>
          {siblings.map(({ person, kind }) => (
            <RelativeRow
              key={person.id}
              person={person}
              detail={t(`person:sibling.${kind}`, { context: person.sex })}
            />
          ))}
        </Section>
      )}
      {unions.map((family) => (
        <UnionSection key={family.id} profile={profile} family={family} />
      ))}
      {canEdit && unions.length === 0 && (
        <Section title={t('person:sections.union')}>
          <Row $wrap $gap="sm">
            <AddButton profile={profile} relation="partner" />
            <AddButton profile={profile} relation="child" />
          </Row>
        </Section>
      )}
    </>
  );
}
