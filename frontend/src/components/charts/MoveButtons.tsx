import type { Adjustment } from '@kinbough/core/charts/edit-chart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';

interface MoveButtonsProps {
  /** The distance of one move, in chart units. */
  step: number;
  isResizable: boolean;
  onAdjust: (adjustment: Adjustment) => void;
}

const RESIZE_FACTOR = 1.25;

const BUTTONS: (Partial<Adjustment> & { name: string; icon: IconName })[] = [
  { name: 'left', icon: 'arrow-back', dx: -1 },
  { name: 'up', icon: 'arrow-up', dy: -1 },
  { name: 'down', icon: 'arrow-down', dy: 1 },
  { name: 'right', icon: 'arrow-forward', dx: 1 },
  { name: 'smaller', icon: 'contract-outline', factor: 1 / RESIZE_FACTOR },
  { name: 'larger', icon: 'expand-outline', factor: RESIZE_FACTOR },
];

/** Does by single taps what dragging and pinching do. */
export function MoveButtons({ step, isResizable, onAdjust }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap="none" style={{ justifyContent: 'space-around' }}>
      {BUTTONS.filter(({ factor }) => isResizable || !factor).map(
        ({ name, icon, dx = 0, dy = 0, factor = 1 }) => (
          <IconButton
            key={name}
            icon={icon}
            color="text"
            label={t(`chartEditor:move.${name}`)}
            onPress={() => onAdjust({ dx: dx * step, dy: dy * step, factor })}
          />
        ),
      )}
    </Row>
  );
}
