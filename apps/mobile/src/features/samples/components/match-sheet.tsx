import { summarizeRecord } from "@rockhead/domain/records";
import { formatDepthRange } from "@rockhead/domain/units";
import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";

import { joinDetails } from "../../../presentation/details";
import type { RecordScope } from "../../../queries/scopes";
import { useSettings } from "../../../services/app-context";
import { isCurrentBarcode } from "../sample-scope";
import type { ScanResult } from "../use-scanner-controller";

interface MatchSheetProps extends ScanResult {
  readonly onSelect: (match: RecordScope, barcode: string) => void;
  readonly onClose: () => void;
}

export function MatchSheet({ barcode, matches, onSelect, onClose }: MatchSheetProps): ReactElement {
  const { depthUnit } = useSettings();
  return (
    <Sheet title={`${matches.length} samples match`} onClose={onClose}>
      <SheetBody>
        <Text className="px-1">
          Each has had the code {barcode}. Choose by the depth on the label.
        </Text>
        <ListGroup>
          {matches.map((match) => {
            const { location, record, table } = match;
            return (
              <ListRow
                key={record.id}
                title={joinDetails(
                  location.locId,
                  formatDepthRange(record.top, record.base, depthUnit),
                )}
                subtitle={summarizeRecord(table, record.values, depthUnit)}
                trailing={!isCurrentBarcode(record, barcode) && <Badge label="Old label" />}
                hasChevron
                onPress={() => onSelect(match, barcode)}
              />
            );
          })}
        </ListGroup>
      </SheetBody>
    </Sheet>
  );
}
