import { type MapTile, readTile, type TilePlacement } from "@rockhead/domain/map";
import { skipToken, useQueries, useQuery } from "@tanstack/react-query";

import tileArchiveAsset from "../../../assets/map/tiles.zip";
import { useServices } from "../../services/app-context";

/** The tiles of `placements` that hold land, or null until the archive is read and if it cannot be. */
export function useMapTiles(
  placements: readonly TilePlacement[],
): (TilePlacement & MapTile)[] | null {
  const { readAsset } = useServices();
  const { data: archive } = useQuery({
    queryKey: ["mapTileArchive"],
    queryFn: () => readAsset(tileArchiveAsset),
    staleTime: Infinity,
  });
  const tileQueries = useQueries({
    queries: placements.map(({ name }) => ({
      queryKey: ["mapTile", name],
      queryFn: archive ? () => readTile(archive, name) : skipToken,
      staleTime: Infinity,
    })),
  });

  if (!archive || tileQueries.some(({ isError }) => isError)) return null;
  return placements.flatMap((placement, index) => {
    const tile = tileQueries[index]?.data;
    return tile ? [{ ...placement, ...tile }] : [];
  });
}
