import { moveItem } from '@kinbough/core/editing/move-item';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface PartsFieldProps {
  allParts: string[];
  shownParts: string[];
  onChange: (shownParts: string[]) => void;
}

/** Chooses and orders the sections or columns of a report. At least one stays on. */
export function PartsField({ allParts, shownParts, onChange }: PartsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState(() => union(shownParts, allParts));

  const movePart = (fromIndex: number, toIndex: number): void => {
    const newOrder = moveItem(order, fromIndex, toIndex);
    setOrder(newOrder);
    onChange(newOrder.filter((part) => shownParts.includes(part)));
  };

  return (
    <Column $gap="sm">
      {order.map((part, index) => {
        const name = t(`reports:part.${part}`);
        const isShown = shownParts.includes(part);
        return (
          <Row key={part} $gap="none">
            <Column $fill>
              <SwitchRow
                title={name}
                value={isShown}
                disabled={isShown && shownParts.length === 1}
                onChange={(isOn) =>
                  onChange(
                    order.filter((other) => (other === part ? isOn : shownParts.includes(other))),
                  )
                }
              />
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('reportViewer:moveUp', { name })}
              disabled={index === 0}
              onPress={() => movePart(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('reportViewer:moveDown', { name })}
              disabled={index === order.length - 1}
              onPress={() => movePart(index, index + 1)}
            />
          </Row>
        );
      })}
    </Column>
  );
}
