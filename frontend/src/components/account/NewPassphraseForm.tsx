import type { Job } from '@kinbough/core/jobs/job';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object, ref, string } from 'yup';
import { Button } from '@/components/ui/Button';
import { runJob } from '@/services/run-job';
import { confirmAction } from '@/state/overlays';
import { SecretField } from './credential-fields';
import { FormPanel } from './FormPanel';

const MIN_PASSPHRASE_LENGTH = 12;

const PASSPHRASE_SCHEMA = object({
  passphrase: string()
    .required('account:passphrase.tooShort')
    .min(MIN_PASSPHRASE_LENGTH, 'account:passphrase.tooShort'),
  repetition: string()
    .required('account:passphrase.mismatch')
    .oneOf([ref('passphrase')], 'account:passphrase.mismatch'),
});

interface NewPassphraseFormProps {
  mode: 'create' | 'change' | 'reset';
  savePassphrase: (passphrase: string, job: Job) => Promise<void>;
}

/** Takes a new passphrase, and warns twice that it cannot be recovered. */
export function NewPassphraseForm({ mode, savePassphrase }: NewPassphraseFormProps): ReactElement {
  const { t } = useTranslation();

  const submitPassphrase = async ({ passphrase }: { passphrase: string }): Promise<void> => {
    Keyboard.dismiss();
    for (const warning of ['firstWarning', 'secondWarning']) {
      const isConfirmed = await confirmAction({
        title: t(`account:passphrase.${warning}.title`),
        message: t(`account:passphrase.${warning}.message`),
        confirmLabel: t(`account:passphrase.${warning}.confirm`),
      });
      if (!isConfirmed) return;
    }
    await runJob(t('account:passphrase.saving'), (job) => savePassphrase(passphrase, job));
  };

  return (
    <Formik
      initialValues={{ passphrase: '', repetition: '' }}
      validationSchema={PASSPHRASE_SCHEMA}
      onSubmit={submitPassphrase}
    >
      {({ submitForm, isSubmitting }) => (
        <FormPanel icon="key-outline" message={t(`account:passphrase.${mode}.message`)}>
          <SecretField
            name="passphrase"
            icon="key-outline"
            label={t('account:passphrase.new')}
            hint={t('account:passphrase.hint')}
            autoComplete="off"
          />
          <SecretField
            name="repetition"
            icon="key-outline"
            label={t('account:passphrase.repeat')}
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
          <Button
            label={t(`account:passphrase.${mode}.action`)}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </FormPanel>
      )}
    </Formik>
  );
}
