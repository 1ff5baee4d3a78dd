import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { NestedFields } from './Disclosure';
import { SectionButton } from './SectionButton';

interface ExpandableSectionProps extends PropsWithChildren {
  title: string;
  /** The rarely needed fields, shown on request. */
  details?: ReactNode;
}

/** A form section that shows its main fields and folds the others away. */
export function ExpandableSection({
  title,
  details,
  children,
}: ExpandableSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleButton = (
    <SectionButton
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={t('person:details')}
      aria-label={t('person:detailsOf', { title })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section isForm title={title} action={details ? toggleButton : undefined}>
      {children}
      {isExpanded && <NestedFields>{details}</NestedFields>}
    </Section>
  );
}
