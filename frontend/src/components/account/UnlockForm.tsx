import type { Job } from '@kinbough/core/jobs/job';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';
import { Button } from '@/components/ui/Button';
import { runJob } from '@/services/run-job';
import { confirmAction } from '@/state/overlays';
import { SecretField } from './credential-fields';
import { FormPanel } from './FormPanel';

const UNLOCK_SCHEMA = object({ passphrase: string().required('account:passphrase.required') });

interface UnlockFormProps {
  unlockKeys: (passphrase: string, job: Job) => Promise<void>;
  onReset: () => void;
}

export function UnlockForm({ unlockKeys, onReset }: UnlockFormProps): ReactElement {
  const { t } = useTranslation();

  const submitPassphrase = async ({ passphrase }: { passphrase: string }): Promise<void> => {
    Keyboard.dismiss();
    await runJob(t('account:passphrase.unlocking'), (job) => unlockKeys(passphrase, job));
  };

  const confirmReset = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('account:passphrase.forgot.title'),
      message: t('account:passphrase.forgot.message'),
      confirmLabel: t('account:passphrase.forgot.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onReset();
  };

  return (
    <Formik
      initialValues={{ passphrase: '' }}
      validationSchema={UNLOCK_SCHEMA}
      validateOnBlur={false}
      onSubmit={submitPassphrase}
    >
      {({ submitForm, isSubmitting }) => (
        <FormPanel icon="key-outline" message={t('account:passphrase.unlock.message')}>
          <SecretField
            name="passphrase"
            icon="key-outline"
            label={t('account:passphrase.label')}
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
          <Button
            label={t('account:passphrase.unlock.action')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="link"
            label={t('account:passphrase.forgot.title')}
            onPress={confirmReset}
          />
        </FormPanel>
      )}
    </Formik>
  );
}
