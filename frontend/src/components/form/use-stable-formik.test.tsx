import { expect, it } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { object, string } from 'yup';
import { useStableFormik } from './use-stable-formik';

const validationSchema = object({ title: string().required('Required') });

function renderForm(title) {
  const options = { initialValues: { title }, validationSchema, onSubmit: async () => {} };
  return renderHook(() => {
    const formik = useFormik(options);
    return useStableFormik(formik, formik.isSubmitting);
  }).result;
}

it('stays the same when a valid field loses the focus', async () => {
  const form = renderForm('Census');
  const previousFormik = form.current;
  await act(() => form.current.setFieldTouched('title'));
  expect(form.current).toBe(previousFormik);
});

it('follows a changed value', async () => {
  const form = renderForm('Census');
  await act(() => form.current.setFieldValue('title', 'Register'));
  expect(form.current.values.title).toBe('Register');
});

it('shows the error of a field that loses the focus', async () => {
  const form = renderForm('Census');
  await act(() => form.current.setFieldValue('title', ''));
  await act(() => form.current.setFieldTouched('title'));
  expect(form.current.getFieldMeta('title')).toMatchObject({ touched: true, error: 'Required' });
});

it('shows the errors of a refused save', async () => {
  const form = renderForm('');
  await act(() => form.current.submitForm());
  expect(form.current.getFieldMeta('title')).toMatchObject({ touched: true, error: 'Required' });
});
