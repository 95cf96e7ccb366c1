import { useState, type ReactElement } from 'react';
import { ActionButton } from './ActionButton';

interface Props<Item> {
  items: Item[];
  initialRowCount: number;
  /** Returns an element with a key. */
  renderRow(item: Item, index: number): ReactElement;
}

const ROWS_PER_EXPANSION = 20;

/** Bounds the number of rendered rows, since spots and tactics are unlimited. */
export function ExpandableRows<Item>({ items, initialRowCount, renderRow }: Props<Item>): ReactElement {
  const [rowLimit, setRowLimit] = useState(initialRowCount);
  const nextRowCount = Math.min(items.length - rowLimit, ROWS_PER_EXPANSION);
  return (
    <>
      {items.slice(0, rowLimit).map(renderRow)}
      {nextRowCount > 0 && (
        <ActionButton
          variant="text"
          label={`Show ${nextRowCount} more`}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
