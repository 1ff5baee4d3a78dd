import { getPortraitCandidateIds, getPortraits } from '@kinbough/core/media/portraits';
import type { Person, Sex } from '@kinbough/core/model/person';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { useMediaUri } from '@/components/media/use-media-uri';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { SEX_COLORS } from '@/theme/theme';

export const SEX_ICONS: Record<Sex, IconName> = {
  m: 'male',
  f: 'female',
  x: 'male-female',
  u: 'person-outline',
};

const Ring = styled.View<{ $sex: Sex; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border: ${({ $size }) => ($size > 60 ? 3 : 2)}px solid
    ${({ theme, $sex }) => theme.colors[SEX_COLORS[$sex]]};
  background-color: ${({ theme }) => theme.colors.page};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

/** Faces are usually in the upper part of an upright photo. */
const PORTRAIT_POSITION = { top: '20%', left: '50%' } as const;

function Portrait({ person, fallback }: { person: Person; fallback: ReactElement }): ReactElement {
  const portrait = useTreeQuery(
    ['portrait', getPortraitCandidateIds(person)],
    async (tree) => (await getPortraits(tree, [person])).get(person.id) ?? null,
  ).data;
  const uri = useMediaUri(portrait?.fileKey, 'thumbnail').data;
  if (!uri) return fallback;
  return (
    <Image
      source={{ uri }}
      contentPosition={PORTRAIT_POSITION}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The person's portrait, or the sign of their sex, in a ring of its colour. */
export function Avatar({ person, size = 48 }: { person: Person; size?: number }): ReactElement {
  const icon = <Icon name={SEX_ICONS[person.sex]} size={size / 2} color={SEX_COLORS[person.sex]} />;
  const hasMedia = getPortraitCandidateIds(person).length > 0;
  return (
    <Ring aria-hidden $sex={person.sex} $size={size}>
      {hasMedia ? <Portrait person={person} fallback={icon} /> : icon}
    </Ring>
  );
}
