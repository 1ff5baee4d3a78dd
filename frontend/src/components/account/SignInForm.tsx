import { EMAIL_FIELD, PASSWORD_FIELD } from '@kinbough/core/protocol/fields';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useAppNavigation } from '@/navigation/routes';
import { showError } from '@/services/errors';
import { useCloud } from '@/state/cloud';
import { CodeForm } from './CodeForm';
import { EmailField, SecretField } from './credential-fields';
import { FormPanel } from './FormPanel';
import { useLogIn, useRequestCode } from './use-sign-in';

const SCHEMAS = {
  password: object({ email: EMAIL_FIELD, password: PASSWORD_FIELD }),
  link: object({ email: EMAIL_FIELD }),
};

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const logIn = useLogIn();
  const requestCode = useRequestCode('signIn');
  const [method, setMethod] = useState<keyof typeof SCHEMAS>('password');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const expiredEmail = useCloud((state) => (state.isSignedIn ? undefined : state.email));
  const usesPassword = method === 'password';

  const submitCredentials = async (values: { email: string; password: string }): Promise<void> => {
    if (usesPassword) return logIn(values);
    await requestCode(values.email);
    setIsCodeSent(true);
  };

  return (
    <Formik
      initialValues={{ email: expiredEmail ?? '', password: '' }}
      validationSchema={SCHEMAS[method]}
      onSubmit={(values) => submitCredentials(values).catch(showError)}
    >
      {({ values, submitForm, isSubmitting }) =>
        isCodeSent ? (
          <CodeForm
            purpose="signIn"
            email={values.email}
            onChangeAddress={() => setIsCodeSent(false)}
          />
        ) : (
          <FormPanel
            icon="person-outline"
            message={t(expiredEmail ? 'sync:errors.unauthorized' : 'account:signIn.message')}
          >
            <ChoiceTiles
              label={t('account:signIn.method')}
              isLabelHidden
              value={method}
              onChange={setMethod}
              choices={
                [
                  {
                    value: 'password',
                    icon: 'lock-closed-outline',
                    label: t('account:signIn.withPassword'),
                  },
                  { value: 'link', icon: 'mail-outline', label: t('account:signIn.withLink') },
                ] as const
              }
            />
            <EmailField
              hint={usesPassword ? undefined : t('account:signIn.linkHint')}
              onSubmitEditing={usesPassword ? undefined : submitForm}
            />
            {usesPassword && (
              <SecretField
                name="password"
                label={t('account:password')}
                autoComplete="current-password"
                onSubmitEditing={submitForm}
              />
            )}
            <Button
              label={t(usesPassword ? 'account:signIn.title' : 'account:signIn.sendLink')}
              isBusy={isSubmitting}
              onPress={submitForm}
            />
            <Button
              variant="secondary"
              label={t('account:register.title')}
              onPress={() => navigation.navigate('Register')}
            />
            {usesPassword && (
              <Button
                variant="link"
                label={t('account:signIn.forgotPassword')}
                onPress={() => navigation.navigate('ResetPassword')}
              />
            )}
          </FormPanel>
        )
      }
    </Formik>
  );
}
