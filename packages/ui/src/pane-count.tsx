import { useWindowDimensions } from "react-native";

const TWO_PANE_MIN_WIDTH = 768;
const THREE_PANE_MIN_WIDTH = 1100;

export type PaneCount = 1 | 2 | 3;

/** How many phone-width panes the window has space for. */
export function usePaneCount(): PaneCount {
  const { width } = useWindowDimensions();
  if (width >= THREE_PANE_MIN_WIDTH) return 3;
  return width >= TWO_PANE_MIN_WIDTH ? 2 : 1;
}
