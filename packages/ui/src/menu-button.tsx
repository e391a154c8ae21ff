import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";

import type { Action } from "./button";
import { IconButton } from "./icon-button";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { Sheet, SheetBody } from "./sheet";

export interface MenuItem extends Action {
  readonly isDestructive?: boolean;
}

interface MenuButtonProps {
  readonly title: string;
  /** The accessibility label, for a screen with more than one menu. */
  readonly label?: string;
  readonly items: readonly MenuItem[];
}

export function MenuButton({
  title,
  label = "More actions",
  items,
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ListGroup>
              {items.map((item) => (
                <ListRow
                  key={item.label}
                  title={item.label}
                  icon={item.icon}
                  color={item.isDestructive ? "critical" : undefined}
                  hasChevron={false}
                  onPress={() => {
                    setIsOpen(false);
                    item.onPress();
                  }}
                />
              ))}
            </ListGroup>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
