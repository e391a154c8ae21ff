import type { PackDefinition, TableDef } from "@rockhead/api-client";
import { createDefaultValues } from "@rockhead/domain/records";
import { Button } from "@rockhead/ui/button";
import { useToast } from "@rockhead/ui/toast";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useServices, useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { FormBody } from "./form-body";
import { FormContext } from "./state/form-context";
import { FormStore } from "./state/form-store";
import { createEntries } from "./state/form-types";

/** A preview belongs to no project, so it has no other records to be checked against. */
const EMPTY_SCOPE = {
  records: [],
  recentRecords: [],
  location: { id: "", locId: "", plannedDepth: null },
  projectCode: "",
};

interface RecordFormPreviewProps {
  readonly pack: PackDefinition;
  readonly table: TableDef;
}

/** The real form, which saves nothing. Entries survive pack edits that keep each type and default. */
export function RecordFormPreview(props: RecordFormPreviewProps): ReactElement {
  const { key, fields } = props.table;
  const formKey = JSON.stringify([
    key,
    fields.map((field) => [field.key, field.type, field.default]),
  ]);
  return <PreviewForm key={formKey} {...props} />;
}

function PreviewForm({ pack, table }: RecordFormPreviewProps): ReactElement {
  const { clock } = useServices();
  const { depthUnit } = useSettings();
  const { user } = useSession();
  const showToast = useToast();
  const [form] = useState(() => {
    const now = clock.getCurrentTime();
    return new FormStore({
      source: { ...EMPTY_SCOPE, pack, table, depthUnit },
      entries: createEntries(
        createDefaultValues({ table, records: [], now, userName: user.displayName }),
      ),
      dismissKeyboard: Keyboard.dismiss,
    });
  });

  useEffect(() => form.updateSource({ pack, table }), [form, pack, table]);

  function runChecks(): void {
    if (form.validateForSave()) showToast({ message: "This record would save" });
  }

  return (
    <FormContext value={form}>
      <FormBody footer={<Button variant="soft" label="Run the checks" onPress={runChecks} />} />
    </FormContext>
  );
}
