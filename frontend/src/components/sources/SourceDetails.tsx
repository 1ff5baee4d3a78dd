import type { Source } from '@kinbough/core/model/source';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { showError } from '@/services/errors';
import { getSourceTitle, getWebAddress } from './source-texts';

const DETAIL_FIELDS = ['author', 'publication', 'repository', 'url', 'text'] as const;

export function SourceDetails({ source }: { source: Source }): ReactElement {
  const { t } = useLocale();
  const fields = DETAIL_FIELDS.filter((field) => source[field]);
  const address = getWebAddress(source);
  return (
    <Column>
      <Text role="heading" variant="title" selectable>
        {getSourceTitle(source, t)}
      </Text>
      {fields.length > 0 && (
        <Card>
          {fields.map((field) => (
            <Column key={field} $gap="none">
              <Text variant="detail" color="muted">
                {t(`library:sources.fields.${field}`)}
              </Text>
              <Text selectable>{source[field]}</Text>
            </Column>
          ))}
        </Card>
      )}
      {address !== undefined && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('library:sources.openUrl')}
          onPress={() => Linking.openURL(address).catch(showError)}
        />
      )}
    </Column>
  );
}
