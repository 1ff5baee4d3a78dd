import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { HelpButton } from '@/components/screen/HelpButton';
import { RestoreButton } from '@/components/transfer/RestoreButton';
import { Button } from '@/components/ui/Button';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Emblem } from '@/components/welcome/Emblem';
import { LanguageButton } from '@/components/welcome/LanguageButton';
import { useOpenSample } from '@/components/welcome/use-open-sample';
import { WelcomeBackdrop } from '@/components/welcome/WelcomeBackdrop';
import { useAppNavigation } from '@/navigation/routes';
import { updateSettings } from '@/state/settings';
import { SPACING } from '@/theme/theme';

const BENEFITS = [
  { icon: 'git-network-outline', textKey: 'welcome:benefits.record' },
  { icon: 'print-outline', textKey: 'welcome:benefits.print' },
  { icon: 'lock-closed-outline', textKey: 'welcome:benefits.privacy' },
] as const;

const ASSURANCE_KEYS = [
  'welcome:assurances.noAccount',
  'welcome:assurances.noAds',
  'welcome:assurances.yourData',
];

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: 0,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: SPACING.section,
    padding: SPACING.section,
    paddingTop: 0,
  },
  brand: { alignItems: 'center', gap: SPACING.xs },
  assurances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSample = useOpenSample();
  return (
    <Column $fill $gap="none">
      <WelcomeBackdrop />
      <SafeAreaView style={{ flex: 1 }}>
        <View style={styles.toolbar}>
          <LanguageButton />
          <HelpButton helpKey="welcome:help" />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Emblem size={92} />
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              {t('common:appName')}
            </Text>
            <Text color="accent" align="center">
              {t('welcome:tagline')}
            </Text>
          </View>
          <Column>
            {BENEFITS.map(({ icon, textKey }) => (
              <Row key={textKey}>
                <IconDisc name={icon} />
                <Text color="secondary">{t(textKey)}</Text>
              </Row>
            ))}
          </Column>
          <Column>
            <Button
              icon="phone-portrait-outline"
              label={t('welcome:useOffline')}
              onPress={() => updateSettings({ hasSeenWelcome: true })}
            />
            <View style={styles.assurances}>
              {ASSURANCE_KEYS.map((textKey) => (
                <Row key={textKey} $gap="xs">
                  <Icon name="checkmark-circle" size={16} color="success" />
                  <Text variant="detail" color="secondary">
                    {t(textKey)}
                  </Text>
                </Row>
              ))}
            </View>
            <Button
              variant="secondary"
              icon="person-outline"
              label={t('account:welcomeAction')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('welcome:trySample')}
              onPress={openSample}
            />
            <RestoreButton />
          </Column>
        </ScrollView>
      </SafeAreaView>
    </Column>
  );
}
