import type { CodePurpose } from '@kinbough/core/protocol/auth';
import { SIGN_IN_CODE_FIELD } from '@kinbough/core/protocol/fields';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';
import { FormPanel } from './FormPanel';
import { useLogIn, useRequestCode } from './use-sign-in';

const CODE_SCHEMA = object({ code: SIGN_IN_CODE_FIELD });

interface CodeFormProps {
  purpose: CodePurpose;
  email: string;
  newPassword?: string;
  onChangeAddress: () => void;
}

/** Takes the code that was mailed to `email`. */
export function CodeForm({
  purpose,
  email,
  newPassword,
  onChangeAddress,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const logIn = useLogIn();
  const resend = useMutation({
    mutationFn: useRequestCode(purpose),
    onSuccess: () => showToast({ message: t('account:code.resent') }),
    onError: (error) => showError(error),
  });
  return (
    <Formik
      initialValues={{ code: '' }}
      validationSchema={CODE_SCHEMA}
      validateOnBlur={false}
      onSubmit={({ code }) => logIn({ email, code, newPassword }).catch(showError)}
    >
      {({ submitForm, isSubmitting }) => (
        <FormPanel icon="mail-open-outline" message={t('account:code.message', { email })}>
          <FormTextField
            name="code"
            label={t('account:code.label')}
            icon="keypad-outline"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submitForm}
          />
          <Button label={t('common:continue')} isBusy={isSubmitting} onPress={submitForm} />
          <Button
            variant="secondary"
            label={t('account:code.resend')}
            isBusy={resend.isPending}
            onPress={() => resend.mutate(email)}
          />
          <Button
            variant="link"
            label={t('account:code.changeAddress')}
            onPress={onChangeAddress}
          />
        </FormPanel>
      )}
    </Formik>
  );
}
