import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '@kinbough/core/protocol/fields';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { FormSwitchRow } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showError } from '@/services/errors';
import { useCloud } from '@/state/cloud';
import { CodeForm } from './CodeForm';
import { EmailField, SecretField } from './credential-fields';
import { FormPanel } from './FormPanel';
import { useRequestCode } from './use-sign-in';

const NEW_PASSWORD_SCHEMA = object({
  email: EMAIL_FIELD,
  newPassword: NEW_PASSWORD_FIELD,
  hasConsented: boolean().isTrue('account:register.consentRequired'),
});

/** Registers, or resets a password. In both, the password takes effect with the mailed code. */
export function NewPasswordForm({
  purpose,
}: {
  purpose: 'register' | 'resetPassword';
}): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode(purpose);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const accountEmail = useCloud((state) => state.email ?? '');
  const isRegistration = purpose === 'register';
  return (
    <Formik
      initialValues={{
        email: isRegistration ? '' : accountEmail,
        newPassword: '',
        hasConsented: !isRegistration,
      }}
      validationSchema={NEW_PASSWORD_SCHEMA}
      onSubmit={({ email }) => requestCode(email).then(() => setIsCodeSent(true), showError)}
    >
      {({ values, errors, submitCount, submitForm, isSubmitting }) =>
        isCodeSent ? (
          <CodeForm
            purpose={purpose}
            email={values.email}
            newPassword={values.newPassword}
            onChangeAddress={() => setIsCodeSent(false)}
          />
        ) : (
          <FormPanel
            icon={isRegistration ? 'person-add-outline' : 'lock-open-outline'}
            message={t(`account:${purpose}.message`)}
          >
            <EmailField />
            <SecretField
              name="newPassword"
              label={t(isRegistration ? 'account:password' : 'account:newPassword')}
              hint={t('sync:validation.passwordTooShort')}
              autoComplete="new-password"
              onSubmitEditing={submitForm}
            />
            {isRegistration && (
              <FormSwitchRow
                name="hasConsented"
                title={t('account:register.consent')}
                detail={t('account:register.consentDetail')}
              />
            )}
            {submitCount > 0 && errors.hasConsented ? (
              <Text role="alert" variant="detail" color="danger">
                {t(errors.hasConsented)}
              </Text>
            ) : null}
            <Button label={t('account:code.send')} isBusy={isSubmitting} onPress={submitForm} />
          </FormPanel>
        )
      }
    </Formik>
  );
}
