import {
  type PicklistOption,
  removeItem,
  replaceItem,
  swapItems,
} from "@rockhead/domain/pack-edits";
import { Sheet } from "@rockhead/ui/sheet";
import { type ReactElement, useState } from "react";

import { OrderedList } from "../ordered-list";
import { OptionForm } from "./option-form";

interface ListEditorProps<Item> {
  readonly title: string;
  /** In lower case, as in "location type". */
  readonly itemName: string;
  readonly items: readonly Item[];
  /** The subtitle of an item whose label is its code. */
  readonly describeCode?: (code: string) => string | undefined;
  readonly onChange: (items: Item[], undoMessage?: string) => void;
}

export function TextListEditor({
  items,
  onChange,
  ...listProps
}: ListEditorProps<string>): ReactElement {
  return (
    <OptionListEditor
      {...listProps}
      hasCodes={false}
      items={items.map((text) => ({ code: text, label: text }))}
      onChange={(options, undoMessage) =>
        onChange(
          options.map(({ label }) => label),
          undoMessage,
        )
      }
    />
  );
}

export function OptionListEditor({
  title,
  itemName,
  hasCodes,
  items,
  describeCode,
  onChange,
}: ListEditorProps<PicklistOption> & { readonly hasCodes: boolean }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedOption = items[editedIndex];

  function closeSheet(): void {
    setIsAdding(false);
    setEditedIndex(-1);
  }

  return (
    <>
      <OrderedList
        title={title}
        itemsName={`${itemName}s`}
        items={items.map(({ code, label }, index) => ({
          key: code,
          title: label,
          subtitle: code === label ? describeCode?.(code) : `Code ${code}`,
          onPress: () => setEditedIndex(index),
        }))}
        addAction={{ label: `Add ${itemName}`, onPress: () => setIsAdding(true) }}
        onSwap={(firstIndex, secondIndex) => onChange(swapItems(items, firstIndex, secondIndex))}
      />
      {(isAdding || editedOption) && (
        <Sheet title={`${isAdding ? "New" : "Edit"} ${itemName}`} onClose={closeSheet}>
          <OptionForm
            itemName={itemName}
            hasCode={hasCodes}
            option={editedOption}
            otherOptions={removeItem(items, editedIndex)}
            onSave={(option) =>
              onChange(isAdding ? [...items, option] : replaceItem(items, editedIndex, option))
            }
            onRemove={({ label }) => onChange(removeItem(items, editedIndex), `${label} removed`)}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
