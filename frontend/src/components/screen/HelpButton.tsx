import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Sheet } from '@/components/overlays/Sheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/theme';

interface HelpText {
  title: string;
  steps: string[];
  tip?: string;
}

const StepNumber = styled.View`
  min-width: 32px;
  min-height: 32px;
  border-radius: 16px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.gold};
`;

/** The "?" button. `helpKey` names a text of the form `{ title, steps: [...], tip? }`. */
export function HelpButton({ helpKey }: { helpKey: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, steps, tip } = t(helpKey, { returnObjects: true }) as HelpText;
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('common:help')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {steps.map((step, index) => (
          <Row key={step} $align="flex-start">
            <StepNumber>
              <Text variant="strong" color="onGold" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </StepNumber>
            <Text style={{ flex: 1, paddingVertical: SPACING.xs }}>{step}</Text>
          </Row>
        ))}
        {tip ? <Banner icon="bulb-outline" message={tip} /> : null}
      </Sheet>
    </>
  );
}
