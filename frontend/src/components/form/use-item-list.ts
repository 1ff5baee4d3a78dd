import { useField } from 'formik';
import { useTree } from '@/hooks/use-tree';

export interface ItemList<Item> {
  items: Item[];
  setItems: (items: Item[]) => void;
  /** Appends items with new ids, and returns them. */
  addItems: (fields: Omit<Item, 'id'>[]) => Item[];
  updateItem: (id: string, changes: Partial<Item>) => void;
  removeItem: (id: string) => void;
}

/** Edits the collection in the Formik field `name`, which may be absent. */
export function useItemList<Item extends { id: string }>(name: string): ItemList<Item> {
  const { ids } = useTree();
  const [{ value: items = [] }, , { setValue }] = useField<Item[] | undefined>(name);
  return {
    items,
    setItems: (newItems) => void setValue(newItems),
    addItems(fields) {
      const newItems = fields.map((item) => ({ ...item, id: ids.createItemId() }) as Item);
      void setValue([...items, ...newItems]);
      return newItems;
    },
    updateItem: (id, changes) =>
      void setValue(items.map((item) => (item.id === id ? { ...item, ...changes } : item))),
    removeItem: (id) => void setValue(items.filter((item) => item.id !== id)),
  };
}
