import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormTextField } from '@/components/form/fields';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { showError } from '@/services/errors';

interface TreeNameSheetProps extends SheetControl {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit: (name: string) => Promise<void>;
}

const TREE_NAME_SCHEMA = object({ name: string().trim().required('trees:nameRequired') });

export function TreeNameSheet({
  title,
  submitLabel,
  initialName = '',
  isOpen,
  onClose,
  onSubmit,
}: TreeNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Formik
        initialValues={{ name: initialName }}
        validationSchema={TREE_NAME_SCHEMA}
        validateOnBlur={false}
        onSubmit={({ name }) => onSubmit(name.trim()).then(onClose, showError)}
      >
        {({ submitForm, isSubmitting }) => (
          <>
            <FormTextField
              name="name"
              label={t('trees:name')}
              placeholder={t('trees:namePlaceholder')}
              autoFocus
              autoCapitalize="words"
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
