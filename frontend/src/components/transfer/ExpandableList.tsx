import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

const INITIAL_ITEM_COUNT = 5;
const ITEMS_PER_STEP = 100;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Shows the first few of `items`, and more on request, so that several lists fit on one screen. */
export function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - shownCount, ITEMS_PER_STEP);
  return (
    <>
      {items.slice(0, shownCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {nextCount > 0 && (
        <Button
          variant="link"
          label={t('transfer:receipt.showMore', { count: nextCount })}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </>
  );
}
