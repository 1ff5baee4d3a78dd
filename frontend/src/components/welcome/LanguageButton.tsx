import { NATIVE_LANGUAGE_NAMES } from '@kinbough/core/i18n/languages';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { useLanguageChoice } from '@/components/settings/use-language-choice';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';

export function LanguageButton(): ReactElement {
  const { language } = useLocale();
  const languageChoice = useLanguageChoice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isPill
        variant="neutral"
        icon="language-outline"
        label={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...languageChoice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
