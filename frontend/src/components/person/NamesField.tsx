import { isBlankItem } from '@kinbough/core/editing/form-values';
import { joinNameParts } from '@kinbough/core/model/names';
import { NAME_TYPES, type PersonName } from '@kinbough/core/model/person';
import { useField } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ItemAnnotationFields } from '@/components/form/AnnotationFields';
import { Disclosure } from '@/components/form/Disclosure';
import { ExpandableSection } from '@/components/form/ExpandableSection';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSelectField, FormTextField } from '@/components/form/fields';
import { RemoveButton } from '@/components/form/RemoveButton';
import { useItemList } from '@/components/form/use-item-list';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { TextFieldProps } from '@/components/ui/TextField';
import { SPACING } from '@/theme/theme';

type NamePart = 'prefix' | 'given' | 'nickname' | 'surnamePrefix' | 'surname' | 'suffix';

interface NameProps {
  /** The Formik field that holds the person. */
  personName: string;
  index: number;
}

function NamePartField({
  personName,
  index,
  part,
  ...props
}: NameProps & { part: NamePart } & Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={`${personName}.names.${index}.${part}`}
      label={t(`person:names.${part}`)}
      autoCapitalize={part === 'surnamePrefix' ? 'none' : 'words'}
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

function MainNameFields(props: NameProps): ReactElement {
  const surnameInput = useRef<TextInput>(null);
  return (
    <FieldRow>
      <NamePartField
        {...props}
        part="given"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => surnameInput.current?.focus()}
      />
      <NamePartField {...props} part="surname" ref={surnameInput} />
    </FieldRow>
  );
}

function NameDetailFields(props: NameProps): ReactElement {
  const { personName, index } = props;
  const { t } = useTranslation();
  const { items: names, removeItem } = useItemList<PersonName>(`${personName}.names`);
  const [{ value: primaryNameId }, , { setValue: setPrimaryNameId }] = useField<string | undefined>(
    `${personName}.primaryNameId`,
  );
  const nameId = names[index].id;
  const primaryName = names.find(({ id }) => id === primaryNameId) ?? names[0];
  const otherName = names.find(({ id }) => id !== nameId);
  return (
    <>
      <FormSelectField
        name={`${personName}.names.${index}.type`}
        label={t('person:names.type')}
        choices={[
          { value: undefined, label: t('person:names.unstated') },
          ...NAME_TYPES.map((value) => ({ value, label: t(`model:nameType.${value}`) })),
        ]}
      />
      <FieldRow>
        <NamePartField {...props} part="nickname" />
        <NamePartField
          {...props}
          part="surnamePrefix"
          placeholder={t('person:names.surnamePrefixExample')}
        />
      </FieldRow>
      <FieldRow>
        <NamePartField {...props} part="prefix" placeholder={t('person:names.prefixExample')} />
        <NamePartField {...props} part="suffix" placeholder={t('person:names.suffixExample')} />
      </FieldRow>
      {otherName && (
        <SwitchRow
          icon="star-outline"
          title={t('person:names.primary')}
          detail={t('person:names.primaryDetail')}
          value={primaryName.id === nameId}
          onChange={(isPrimary) => void setPrimaryNameId(isPrimary ? nameId : otherName.id)}
        />
      )}
      <ItemAnnotationFields name={`${personName}.names.${index}`} />
      {otherName && (
        <RemoveButton
          label={t('person:names.remove')}
          isBlank={isBlankItem(names[index], ['type'])}
          onRemove={() => removeItem(nameId)}
        />
      )}
    </>
  );
}

interface NamesFieldProps extends Pick<NameProps, 'personName'> {
  /** Leaves only the given names and the surname. */
  isShort?: boolean;
  /** Offered with one tap while the surname is empty. */
  suggestedSurname?: Pick<PersonName, 'surname' | 'surnamePrefix'>;
}

export function NamesField({
  personName,
  isShort,
  suggestedSurname,
}: NamesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { items, setItems, addItems } = useItemList<PersonName>(`${personName}.names`);
  const [firstName, ...otherNames] = items;
  const { surname, surnamePrefix } = suggestedSurname ?? {};
  return (
    <Column $gap="sm">
      <ExpandableSection
        title={t('person:sections.name')}
        details={!isShort && <NameDetailFields personName={personName} index={0} />}
      >
        <MainNameFields personName={personName} index={0} />
      </ExpandableSection>
      {surname && !firstName.surname ? (
        <Button
          isPill
          variant="neutral"
          label={t('person:names.useSurname', {
            surname: joinNameParts({ id: '', surname, surnamePrefix }),
          })}
          style={{ alignSelf: 'flex-end' }}
          onPress={() => setItems([{ ...firstName, surname, surnamePrefix }, ...otherNames])}
        />
      ) : null}
      {otherNames.map((name, otherIndex) => (
        <Disclosure
          key={name.id}
          title={joinNameParts(name) || t('person:names.another')}
          detail={name.type && t(`model:nameType.${name.type}`)}
          isInitiallyOpen={!joinNameParts(name)}
        >
          <MainNameFields personName={personName} index={otherIndex + 1} />
          <NameDetailFields personName={personName} index={otherIndex + 1} />
        </Disclosure>
      ))}
      {!isShort && (
        <Button
          isPill
          variant="link"
          icon="add"
          label={t('person:names.add')}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACING.md }}
          onPress={() => addItems([{}])}
        />
      )}
    </Column>
  );
}
