import { describeLink } from '@kinbough/core/editing/describe-link';
import type { LinkPreview } from '@kinbough/core/editing/link-preview';
import { RELATIVE_KINDS, type RelativeKind } from '@kinbough/core/editing/link-relatives';
import type { PersonEditorValues } from '@kinbough/core/editing/person-edit';
import { getRelativeId, type RelativeValues } from '@kinbough/core/editing/relative-form';
import { UserError } from '@kinbough/core/i18n/user-error';
import { getBirthName } from '@kinbough/core/model/names';
import type { PersonName } from '@kinbough/core/model/person';
import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { PersonField } from '@/components/people/PersonField';
import { PersonPicker } from '@/components/people/PersonPicker';
import { BasicPersonFields } from '@/components/person/BasicPersonFields';
import { Banner } from '@/components/ui/Banner';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { describeError } from '@/services/errors';
import { LinkOptionFields } from './LinkOptionFields';

const RELATIVE_ICONS: Record<RelativeKind, IconName> = {
  parent: 'arrow-up-outline',
  partner: 'heart-outline',
  child: 'arrow-down-outline',
  sibling: 'people-outline',
};

interface RelativeFieldsProps {
  /** The Formik field that holds the `RelativeValues`. */
  name: string;
  preview?: LinkPreview | UserError;
}

/** Says in sentences what saving will link, or why the link is refused. */
export function LinkSummary({
  name,
  preview,
  isFullWidth,
}: RelativeFieldsProps & { isFullWidth?: boolean }): ReactElement | null {
  const { t } = useLocale();
  const [{ value: relative }] = useField<RelativeValues>(name);
  if (!preview || !getRelativeId(relative)) return null;
  if (preview instanceof UserError)
    return (
      <Banner
        isFullWidth={isFullWidth}
        color="danger"
        icon="alert-circle-outline"
        message={describeError(preview)}
      />
    );
  return (
    <Banner
      isFullWidth={isFullWidth}
      icon="link-outline"
      message={describeLink(preview, t).join('\n')}
    />
  );
}

/** Returns the name whose surname a new child, sibling or father probably shares. */
function getSuggestedName({
  kind,
  personId,
  relativeId,
  family,
  persons,
}: LinkPreview): PersonName | undefined {
  if (kind === 'partner' || (kind === 'parent' && persons.get(relativeId)?.sex === 'f'))
    return undefined;
  const namesake = persons.get(kind === 'child' ? (family.partner1Id ?? personId) : personId);
  return namesake && getBirthName(namesake);
}

/** The fields that link a new or existing relative to the person of a `PersonEditorValues` form. */
export function RelativeFields({ name, preview }: RelativeFieldsProps): ReactElement {
  const { t } = useLocale();
  const { submitCount, values } = useFormikContext<PersonEditorValues>();
  const [{ value: relative }, , { setValue }] = useField<RelativeValues>(name);
  const [isPicking, setIsPicking] = useState(false);
  const acceptedPreview = preview instanceof UserError ? undefined : preview;
  const changeLink = (changes: Partial<RelativeValues>): void =>
    void setValue({ ...relative, ...changes });
  const changeKind = (kind: RelativeKind): void => {
    if (kind !== relative.kind)
      changeLink({ kind, familyId: undefined, relation: undefined, otherRelation: undefined });
  };
  const changeSource = (isExisting: boolean): void => {
    changeLink({ isExisting });
    setIsPicking(isExisting && !relative.existingId);
  };

  return (
    <>
      <Column>
        <ChoiceTiles
          isLabelHidden
          label={t('family:relative.kind')}
          choices={RELATIVE_KINDS.map((value) => ({
            value,
            label: t(`family:relative.kinds.${value}`),
            icon: RELATIVE_ICONS[value],
          }))}
          value={relative.kind}
          onChange={changeKind}
        />
        <SegmentedControl
          label={t('family:relative.source')}
          choices={[
            { value: false, label: t('family:newPerson') },
            { value: true, label: t('family:existingPerson') },
          ]}
          value={relative.isExisting}
          onChange={changeSource}
        />
      </Column>
      {relative.isExisting ? (
        <Column $gap="xs">
          <PersonField
            label={t('family:relative.person')}
            personId={relative.existingId}
            onChange={(existingId) => changeLink({ existingId })}
          />
          {submitCount > 0 && !relative.existingId && (
            <Text role="alert" variant="detail" color="danger">
              {t('editing:errors.choosePerson')}
            </Text>
          )}
          <PersonPicker
            title={t('family:relative.person')}
            excludedIds={[values.person.id]}
            isOpen={isPicking}
            onClose={() => setIsPicking(false)}
            onPick={({ id }) => changeLink({ existingId: id })}
          />
        </Column>
      ) : (
        <BasicPersonFields
          isShort
          personName={`${name}.newPerson`}
          suggestedSurname={acceptedPreview && getSuggestedName(acceptedPreview)}
        />
      )}
      {acceptedPreview && <LinkOptionFields name={name} preview={acceptedPreview} />}
    </>
  );
}
