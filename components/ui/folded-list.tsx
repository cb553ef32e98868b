import { useState, type ReactElement } from "react";

import { useCopy } from "@/hooks/use-copy";

import { Button } from "./button";

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

interface FoldedListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A list inside a card: usually short, and unfolded in steps when it is not. */
export function FoldedList<Item>({
  items,
  renderItem,
}: FoldedListProps<Item>): ReactElement {
  const copy = useCopy();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          look="plain"
          title={copy.showMore(items.length - shown)}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
