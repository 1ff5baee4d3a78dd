import type { Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import isEqual from 'lodash/isEqual';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { Screen } from '@/components/screen/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';
import { useGoBack } from '@/navigation/use-go-back';
import { showError } from '@/services/errors';
import { hideToast } from '@/state/overlays';
import { CommitAndCloseContext } from './editor-context';
import { useDiscardGuard } from './use-discard-guard';
import { getDraftName, useDraftAutosave, type Draft } from './use-draft';
import { useStableFormik } from './use-stable-formik';

/** `children` read the form through Formik's context and bring their own `ScrollContent` or list. */
export interface EditorOptions<Values> extends PropsWithChildren {
  title: string;
  helpKey: string;
  /** Identifies the form within its tree, such as `place/<id>` or `place/new`. */
  draftKey: string;
  validationSchema?: Schema;
  /** Compares against `initialValues`, not the stored record, so that other members' edits survive. */
  buildEdit: (values: Values, initialValues: Values, tree: Tree) => Edit | Promise<Edit>;
  /** Replaces going back after a save. */
  onSaved?: (values: Values) => void;
}

interface EditorFormProps<Values> extends EditorOptions<Values> {
  storedValues: Values;
  draft?: Draft<Values>;
}

/** The loaded state of `EditorScreen`. */
export function EditorForm<Values extends FormikValues>({
  title,
  helpKey,
  draftKey,
  validationSchema,
  buildEdit,
  onSaved,
  storedValues,
  draft,
  children,
}: EditorFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const commitEdit = useCommitEdit();
  const goBack = useGoBack();
  const [restoredDraft, setRestoredDraft] = useState(draft);
  const [isSaved, setIsSaved] = useState(false);
  const initialValues = restoredDraft?.initialValues ?? storedValues;
  const commitAndClose = useCallback(
    async (edit: Edit) =>
      setIsSaved(await commitEdit({ ...edit, draftName: getDraftName(draftKey) })),
    [commitEdit, draftKey],
  );

  const formik = useFormik<Values>({
    initialValues: draft?.values ?? storedValues,
    validationSchema,
    async onSubmit(values) {
      Keyboard.dismiss();
      try {
        await commitAndClose(await buildEdit(values, initialValues, tree));
      } catch (error) {
        showError(error, t('common:errors.notSaved'));
      }
    },
  });

  const { values } = formik;
  const isSaving = formik.isSubmitting || isSaved;
  const stableFormik = useStableFormik(formik, isSaving);
  const hasChanges = !isSaved && !isEqual(values, initialValues);
  const currentDraft = useMemo(
    () => (hasChanges ? { initialValues, values } : undefined),
    [hasChanges, initialValues, values],
  );
  const removeDraft = useDraftAutosave(draftKey, currentDraft, isSaving);
  useDiscardGuard(hasChanges, { isSaving, onDiscard: removeDraft });

  // Closing waits for the render in which the discard guard is off.
  const closeEditor = useEffectEvent(() => {
    if (onSaved) onSaved(values);
    else goBack();
  });
  useEffect(() => {
    if (isSaved) closeEditor();
  }, [isSaved]);

  // The previous edit's toast would cover the first fields.
  useEffect(hideToast, []);

  // A busy JavaScript thread can receive a second press before the render that disables the button.
  const isSubmitPending = useRef(false);
  const saveForm = async (): Promise<void> => {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    await formik.submitForm().finally(() => {
      isSubmitPending.current = false;
    });
  };

  const discardDraft = (): void => {
    setRestoredDraft(undefined);
    formik.resetForm({ values: storedValues });
  };

  return (
    <Screen
      variant="editor"
      title={title}
      helpKey={helpKey}
      actions={<Button isPill label={t('common:save')} disabled={isSaving} onPress={saveForm} />}
    >
      {restoredDraft && (
        <Banner
          isFullWidth
          icon="time-outline"
          message={t('common:draftRestored')}
          action={
            <Button
              isPill
              variant="link"
              label={t('common:discard.confirm')}
              disabled={isSaving}
              onPress={discardDraft}
            />
          }
        />
      )}
      {formik.submitCount > 0 && !formik.isValid && (
        <Banner
          isFullWidth
          color="danger"
          icon="alert-circle-outline"
          message={t('common:errors.invalidForm')}
        />
      )}
      {/* Input during a save would be lost when the editor closes. */}
      <Column
        $fill
        $gap="none"
        collapsable={false}
        style={{ pointerEvents: isSaving ? 'none' : 'auto' }}
      >
        <CommitAndCloseContext value={commitAndClose}>
          <FormikProvider value={stableFormik}>{children}</FormikProvider>
        </CommitAndCloseContext>
      </Column>
    </Screen>
  );
}
