/** Keeps screen readers out of whatever a sheet covers. A modal view hides only its own siblings. */
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from "react";
import { View } from "react-native";

const SheetIdsContext = createContext<readonly string[]>([]);
const SetSheetIdsContext = createContext<Dispatch<SetStateAction<readonly string[]>> | null>(null);

interface SheetLayerProps extends PropsWithChildren {
  /** From `useSheetId`. Omitted for the screens under all sheets. */
  readonly sheetId?: string;
}

export function SheetStackProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>{children}</SheetIdsContext>
    </SetSheetIdsContext>
  );
}

/** Keeps the returned id on the stack while the calling component is mounted. */
export function useSheetId(): string {
  const sheetId = useId();
  const setSheetIds = use(SetSheetIdsContext);
  if (!setSheetIds) throw new Error("useSheetId requires an OverlayHost ancestor");

  useEffect(() => {
    setSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => setSheetIds((sheetIds) => sheetIds.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return sheetId;
}

export function SheetLayer({ sheetId, children }: SheetLayerProps): ReactElement {
  const isCovered = use(SheetIdsContext).at(-1) !== sheetId;
  return (
    <View
      // Otherwise a change of isCovered would move the children to a new native parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      className="flex-1"
    >
      {children}
    </View>
  );
}
