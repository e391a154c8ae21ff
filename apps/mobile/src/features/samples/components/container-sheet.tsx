import { Button } from "@rockhead/ui/button";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";

interface ContainerSheetProps {
  readonly containerNumbers: readonly number[];
  readonly onPrint: (containerNumbers: readonly number[]) => void;
  readonly onClose: () => void;
}

export function ContainerSheet({
  containerNumbers,
  onPrint,
  onClose,
}: ContainerSheetProps): ReactElement {
  return (
    <Sheet title="Print labels" onClose={onClose}>
      <SheetBody>
        <ChipGroup label="Just one">
          {containerNumbers.map((containerNumber) => (
            <Chip
              key={containerNumber}
              label={`Container ${containerNumber}`}
              onPress={() => onPrint([containerNumber])}
            />
          ))}
        </ChipGroup>
        <Button
          label={`Print all ${containerNumbers.length}`}
          icon={Printer}
          onPress={() => onPrint(containerNumbers)}
        />
      </SheetBody>
    </Sheet>
  );
}
