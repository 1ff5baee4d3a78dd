import { formatPlaceName } from '@kinbough/core/places/place-names';
import {
  getPlaceValue,
  suggestPlaces,
  type PlaceValue,
} from '@kinbough/core/places/place-resolver';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FocusProps } from '@/components/form/use-focus-chain';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TouchableCard } from '@/components/ui/Touchable';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { SPACING } from '@/theme/theme';

const MIN_SEARCH_LENGTH = 2;

/**
 * Edits the `PlaceValue` in the Formik field `name`, suggesting the tree's places.
 * Suggestions stay after the field loses focus, since a tap on one blurs the field first.
 */
export function PlaceField({
  name,
  label,
  ...focusProps
}: FocusProps & { name: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<PlaceValue | undefined>(name);
  const search = value?.name.trim() ?? '';
  const isSearching = !value?.placeId && search.length >= MIN_SEARCH_LENGTH;
  const { data: matches = [] } = useTreeQuery(
    ['placeSuggestions', search],
    (tree) => suggestPlaces(tree, search),
    { enabled: isSearching, keepPrevious: true },
  );
  const isTypedInFull = matches.filter((place) => place.name === search).length === 1;
  const suggestions = isSearching && !isTypedInFull ? matches : [];

  return (
    <Column $gap="xs">
      <TextField
        {...focusProps}
        label={label ?? t('model:kind.place')}
        placeholder={t('places:namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value?.name ?? ''}
        onChangeText={(text) => void setValue({ name: text })}
      />
      {suggestions.map((place) => (
        <TouchableCard
          key={place.id}
          aria-label={t('places:useSuggestion', { name: place.name })}
          style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm }}
          onPress={() => void setValue(getPlaceValue(place))}
        >
          <Text variant="label" color="accent">
            {formatPlaceName(place.name)}
          </Text>
        </TouchableCard>
      ))}
    </Column>
  );
}
