import { importGedcom, type ImportOptions } from '@kinbough/core/gedcom/import-gedcom';
import { useAppNavigation } from '@/navigation/routes';
import { importedFiles } from '@/state/imported-files';

/** Returns a function that imports a file as a new tree and opens its receipt. */
export function useImportGedcom(): (options: ImportOptions) => Promise<void> {
  const navigation = useAppNavigation();
  return async (options) => {
    const { tree } = await importGedcom(options);
    importedFiles.set(tree, options.file);
    navigation.navigate('ImportReceipt', { treeId: tree.id });
  };
}
