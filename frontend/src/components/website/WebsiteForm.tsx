import { getSitePath, type Website, type WebsiteSettings } from '@kinbough/core/protocol/website';
import { SITE_SECTIONS, type SiteSection } from '@kinbough/core/site/site-format';
import { WEBSITE_FORM_SCHEMA, type WebsiteFormValues } from '@kinbough/core/site/website-form';
import { Formik, useFormikContext } from 'formik';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SecretField } from '@/components/account/credential-fields';
import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { PersonField } from '@/components/people/PersonField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/app-services';
import { PersonPreview } from './PersonPreview';

const SECTION_ICONS: Record<SiteSection, IconName> = {
  charts: 'git-network-outline',
  photos: 'images-outline',
  places: 'location-outline',
  sources: 'library-outline',
  statistics: 'bar-chart-outline',
  notes: 'document-text-outline',
};

interface WebsiteFormProps {
  website?: Website;
  defaultSettings: WebsiteSettings;
  onSubmit: (values: WebsiteFormValues) => Promise<void>;
}

function AccessFields(): ReactElement {
  const { t } = useTranslation();
  const { isProtected, hasPassword, maskLiving } = useFormikContext<WebsiteFormValues>().values;
  return (
    <Section isForm title={t('publisher:access.title')}>
      <FormSwitchRow
        name="isProtected"
        icon="lock-closed-outline"
        title={t('publisher:access.isProtected')}
        detail={t(isProtected ? 'publisher:audience.protected' : 'publisher:audience.public')}
      />
      {isProtected ? (
        <SecretField
          name="newPassword"
          label={t(hasPassword ? 'publisher:access.newPassword' : 'publisher:access.password')}
          hint={t(
            hasPassword ? 'publisher:access.newPasswordHint' : 'publisher:access.passwordHint',
          )}
          autoComplete="new-password"
        />
      ) : (
        <FormSwitchRow
          name="allowsIndexing"
          icon="search-outline"
          title={t('publisher:access.allowsIndexing')}
          detail={t('publisher:access.allowsIndexingDetail')}
        />
      )}
      {!isProtected && !maskLiving && (
        <Banner
          color="warning"
          icon="warning-outline"
          message={t('publisher:access.unmaskedWarning')}
        />
      )}
    </Section>
  );
}

function WebsiteFields({ website }: Pick<WebsiteFormProps, 'website'>): ReactElement {
  const { t } = useTranslation();
  const { backendUrl = '' } = useServices().platform.network;
  const { values, dirty, isValid, isSubmitting, submitCount, setFieldValue, submitForm } =
    useFormikContext<WebsiteFormValues>();
  useDiscardGuard(dirty);
  const slug = values.slug.trim().toLowerCase();
  return (
    <>
      <Section isForm title={t('publisher:basics.title')}>
        <FormTextField name="title" label={t('publisher:basics.siteTitle')} />
        <FormTextField
          name="slug"
          label={t('publisher:basics.slug')}
          hint={backendUrl + getSitePath(slug)}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {website?.isOnline && slug !== website.settings.slug && (
          <Banner color="info" message={t('publisher:basics.slugChanged')} />
        )}
        <PersonField
          label={t('publisher:basics.homePerson')}
          personId={values.homePersonId}
          onChange={(personId) => void setFieldValue('homePersonId', personId)}
        />
      </Section>
      <Section isForm title={t('publisher:people.title')}>
        <FormSwitchRow
          name="maskLiving"
          icon="shield-checkmark-outline"
          iconColor="info"
          title={t('transfer:privacy.maskLiving')}
        />
        <PersonPreview maskLiving={values.maskLiving} homePersonId={values.homePersonId} />
      </Section>
      <Section isForm title={t('publisher:sections.title')}>
        {SITE_SECTIONS.map((section) => (
          <SwitchRow
            key={section}
            icon={SECTION_ICONS[section]}
            title={t(`publisher:sections.${section}.title`)}
            detail={t(`publisher:sections.${section}.detail`)}
            value={values.sections.includes(section)}
            onChange={() => void setFieldValue('sections', xor(values.sections, [section]))}
          />
        ))}
      </Section>
      <AccessFields />
      <Column>
        <Text variant="detail" color="muted">
          {t('publisher:serverNotice')}
        </Text>
        {submitCount > 0 && !isValid && (
          <Banner color="danger" icon="alert-circle-outline" message={t('publisher:invalidForm')} />
        )}
        <Button
          icon="cloud-upload-outline"
          label={t(website?.isOnline ? 'publisher:republish' : 'publisher:publish')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </Column>
    </>
  );
}

export function WebsiteForm({
  website,
  defaultSettings,
  onSubmit,
}: WebsiteFormProps): ReactElement {
  const initialValues = {
    ...(website?.settings ?? defaultSettings),
    hasPassword: website?.hasPassword ?? false,
    newPassword: '',
  };
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={WEBSITE_FORM_SCHEMA}
      onSubmit={onSubmit}
    >
      <WebsiteFields website={website} />
    </Formik>
  );
}
