import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readAsset(assetModule: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri).bytes();
}
