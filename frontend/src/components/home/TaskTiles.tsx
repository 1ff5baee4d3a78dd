import { countOpenTodos } from '@kinbough/core/todos/todo-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFindings } from '@/components/checks/use-findings';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING, type ColorName } from '@/theme/theme';

interface CountTileProps {
  icon: IconName;
  color: ColorName;
  /** Undefined while it is being counted. */
  count: number | undefined;
  labelKey: string;
  onPress: () => void;
}

const MIN_TILE_WIDTH = 150;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});

function CountTile({ icon, color, count, labelKey, onPress }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <TouchableCard
      aria-busy={count === undefined}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <Row $gap="sm">
        <IconDisc name={icon} size={40} color={color} />
        <Column $fill $gap="none">
          <Text variant="title">
            {count === undefined ? '…' : t('common:number', { value: count })}
          </Text>
          <Text variant="detail" color="muted">
            {t(labelKey, { count: count ?? 0 })}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
}

/** The counts of open to-dos and date warnings, each leading to its list. */
export function TaskTiles(): ReactElement {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const todoCount = useTreeQuery(['openTodoCount'], countOpenTodos).data;
  const warningCount = useFindings().data?.open.length;
  return (
    <Row $align="stretch" $wrap>
      <CountTile
        icon="checkbox-outline"
        color="info"
        count={todoCount}
        labelKey="home:todos"
        onPress={() => navigation.navigate('Todos', { treeId })}
      />
      <CountTile
        icon={warningCount === 0 ? 'shield-checkmark-outline' : 'warning-outline'}
        color={warningCount === 0 ? 'success' : 'warning'}
        count={warningCount}
        labelKey="home:warnings"
        onPress={() => navigation.navigate('Checks', { treeId })}
      />
    </Row>
  );
}
