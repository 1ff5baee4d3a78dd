import { expect, it, jest } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { TreeContext } from '@/hooks/use-tree';
import { getDraftName, useDraftAutosave } from './use-draft';

jest.useFakeTimers();

const draft = { initialValues: { title: '' }, values: { title: 'Census' } };

function renderAutosave() {
  const setValue = jest.fn(async () => {});
  const tree = { localValues: { setValue } };
  const { rerender } = renderHook(
    ({ isSaving }) => useDraftAutosave('source/new', draft, isSaving),
    {
      initialProps: { isSaving: false },
      wrapper: ({ children }) => <TreeContext value={tree}>{children}</TreeContext>,
    },
  );
  return { setValue, rerender };
}

it('writes no draft during a save', () => {
  const { setValue, rerender } = renderAutosave();
  rerender({ isSaving: true });
  jest.runAllTimers();
  expect(setValue).not.toHaveBeenCalled();
});

it('writes the draft after a failed save', () => {
  const { setValue, rerender } = renderAutosave();
  rerender({ isSaving: true });
  rerender({ isSaving: false });
  jest.runAllTimers();
  expect(setValue).toHaveBeenCalledWith(getDraftName('source/new'), draft);
});
