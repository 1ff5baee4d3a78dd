import type { FormikContextType } from 'formik';
import { useState } from 'react';

/**
 * Returns `formik` as of its last change that a field can show. Formik also changes on each blur,
 * validation and step of a save, and every new context value renders all fields.
 */
export function useStableFormik<Values>(
  formik: FormikContextType<Values>,
  isSaving: boolean,
): FormikContextType<Values> {
  const [stableFormik, setStableFormik] = useState(formik);
  const haveErrorsChanged =
    formik.errors !== stableFormik.errors ||
    formik.submitCount !== stableFormik.submitCount ||
    (!formik.isValid && formik.touched !== stableFormik.touched);
  if (formik.values !== stableFormik.values || (haveErrorsChanged && !isSaving))
    setStableFormik(formik);
  return stableFormik;
}
