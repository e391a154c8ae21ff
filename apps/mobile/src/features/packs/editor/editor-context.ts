import type { ActivityProfile } from "@rockhead/api-client";
import type { TableScope } from "@rockhead/domain/packs";
import { findProfile } from "@rockhead/domain/tables";
import { router, useLocalSearchParams } from "expo-router";
import { createContext, use, useState } from "react";

import type { PackEditorController } from "./use-pack-editor-controller";

type EditorRouteName =
  | "settings"
  | "terms"
  | "profile"
  | "profile-settings"
  | "table"
  | "linked-record"
  | "field"
  | "rules"
  | "rule"
  | "preview"
  | "publish";

export type EditorParams = Partial<
  Record<"profileCode" | "tableKey" | "fieldKey" | "ruleId" | "templateIndex", string>
>;

export const PackEditorContext = createContext<PackEditorController | null>(null);

/** Not available inside a `Sheet`'s children, which render outside the editor's layout. */
export function usePackEditor(): PackEditorController {
  const editor = use(PackEditorContext);
  if (!editor) throw new Error("usePackEditor requires a PackEditorLayout ancestor");
  return editor;
}

export function useOpenEditorRoute(): (name: EditorRouteName, params?: EditorParams) => void {
  const packId = usePackEditor().draft.latest.id;
  return (name, params) =>
    router.push({ pathname: `/packs/[packId]/edit/${name}`, params: { ...params, packId } });
}

export function toTableParams({ profile, table }: TableScope): EditorParams {
  return { profileCode: profile.code, tableKey: table.key };
}

export function useSelectedProfile(): ActivityProfile | undefined {
  const { pack, selection } = usePackEditor();
  return findProfile(pack, selection.profileCode ?? "") ?? pack.profiles[0];
}

export function useSelectedTableScope(): TableScope | undefined {
  const { pack, publishedVersions, selection } = usePackEditor();
  const profile = useSelectedProfile();
  const table = profile?.tables.find(({ key }) => key === selection.tableKey) ?? profile?.tables[0];
  return profile && table && { pack, publishedVersions, profile, table };
}

export function useRouteProfile(): ActivityProfile | undefined {
  const { profileCode = "" } = useLocalSearchParams<EditorParams>();
  return useRetainedItem(findProfile(usePackEditor().pack, profileCode));
}

export function useRouteTableScope(): TableScope | undefined {
  const { pack, publishedVersions } = usePackEditor();
  const { tableKey } = useLocalSearchParams<EditorParams>();
  const profile = useRouteProfile();
  const table = useRetainedItem(profile?.tables.find(({ key }) => key === tableKey));
  return profile && table && { pack, publishedVersions, profile, table };
}

/** The last defined `item`, so that the screen of a removed item keeps its content while it closes. */
export function useRetainedItem<Item extends object>(item: Item | undefined): Item | undefined {
  const [retainedItem, setRetainedItem] = useState(item);
  if (item && item !== retainedItem) setRetainedItem(item);
  return item ?? retainedItem;
}
