import { type GpsFix, isValidFix } from "@rockhead/domain/coordinates";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "../../services/app-context";

/** The newest fix, so that a shot never waits for GPS. Null if invalid or without precise permission. */
export function usePhotoPosition(): GpsFix | null {
  const { positionProvider } = useServices();
  const [fix, setFix] = useState<GpsFix | null>(null);
  const { data: permission } = useQuery({
    queryKey: ["photoPositionPermission"],
    queryFn: () => positionProvider.requestPermission(),
    refetchOnWindowFocus: false,
  });

  useEffect(() => {
    if (permission !== "granted") return;
    void positionProvider
      .getRecentFix()
      .then((recentFix) => setFix((watchedFix) => watchedFix ?? recentFix));
    return positionProvider.watchFixes(setFix, () => setFix(null));
  }, [permission, positionProvider]);

  return fix && isValidFix(fix) ? fix : null;
}
