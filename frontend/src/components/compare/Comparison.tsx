import type { FactRow } from '@kinbough/core/matching/fact-row';
import type { Match } from '@kinbough/core/matching/match';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card, Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { FactCellView, type CellControl } from './FactCellView';
import { MatchSummary } from './MatchSummary';

interface FactChoice {
  /** `include` puts a checkbox on each right-hand fact; `prefer` puts radio buttons on differing facts. */
  mode: 'include' | 'prefer';
  /** The keys of the rows whose right-hand fact is chosen. */
  selectedKeys: ReadonlySet<string>;
  onChange: (selectedKeys: Set<string>) => void;
}

interface ComparisonProps {
  leftTitle: string;
  rightTitle: string;
  rows: FactRow[];
  match?: Match;
  choice?: FactChoice;
}

const STATUS_COLORS = { same: 'success', different: 'warning', rightOnly: 'info' } as const;

function getControls(
  row: FactRow,
  choice: FactChoice | undefined,
): { left?: CellControl; right?: CellControl } {
  if (!choice || !row.isSelectable || !row.right) return {};
  const isSelected = choice.selectedKeys.has(row.key);
  const setSelected = (shouldSelect: boolean): void => {
    const otherKeys = [...choice.selectedKeys].filter((key) => key !== row.key);
    choice.onChange(new Set(shouldSelect ? [...otherKeys, row.key] : otherKeys));
  };
  if (choice.mode === 'include')
    return {
      right: { role: 'checkbox', isChecked: isSelected, onPress: () => setSelected(!isSelected) },
    };
  if (row.status !== 'different') return {};
  return {
    left: { role: 'radio', isChecked: !isSelected, onPress: () => setSelected(false) },
    right: { role: 'radio', isChecked: isSelected, onPress: () => setSelected(true) },
  };
}

/** Two records side by side, fact by fact, under the score and the reasons of their match. */
export function Comparison({
  leftTitle,
  rightTitle,
  rows,
  match,
  choice,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsTextLarge();
  return (
    <Column>
      {match && <MatchSummary match={match} />}
      <Card>
        {!isStacked && (
          <Row $align="flex-start">
            {[leftTitle, rightTitle].map((title, index) => (
              <Text key={index} variant="section" color="accent" style={{ flex: 1 }}>
                {title}
              </Text>
            ))}
          </Row>
        )}
        {rows.map((row, rowIndex) => {
          const controls = getControls(row, choice);
          return (
            <Fragment key={row.key}>
              {(rowIndex > 0 || !isStacked) && <Divider />}
              <Column $gap="xs">
                <Row $gap="sm">
                  <Text variant="strongLabel" color="secondary" style={{ flex: 1 }}>
                    {row.label}
                  </Text>
                  {row.isSelectable && row.status !== 'leftOnly' && (
                    <Badge
                      label={t(`duplicates:compare.status.${row.status}`)}
                      color={STATUS_COLORS[row.status]}
                    />
                  )}
                </Row>
                <Row $align="stretch" $wrap={isStacked}>
                  <FactCellView
                    cell={row.left}
                    factLabel={row.label}
                    sideTitle={leftTitle}
                    control={controls.left}
                    isStacked={isStacked}
                  />
                  <FactCellView
                    cell={row.right}
                    factLabel={row.label}
                    sideTitle={rightTitle}
                    control={controls.right}
                    isStacked={isStacked}
                  />
                </Row>
              </Column>
            </Fragment>
          );
        })}
      </Card>
    </Column>
  );
}
