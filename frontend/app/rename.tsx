import { labelSchema, LONGEST_LABEL } from "@skyway/core/storage/saved-places";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { FormPage } from "@/components/FormPage";
import { renameSavedPlace } from "@/hooks/storage";
import type { ScreenProps } from "./routes";

export function RenameScreen({ navigation, route: { params } }: ScreenProps<"Rename">): ReactElement {
  const [label, setLabel] = useState(params.label);
  const error = labelSchema.safeParse(label).error?.issues[0].message;

  async function save(): Promise<void> {
    if (!error && (await renameSavedPlace(params.id, label))) navigation.goBack();
  }

  return (
    <FormPage title="Rename">
      <Field
        label="Name"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={save}
        error={error}
        hint={`Up to ${LONGEST_LABEL} characters`}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button label="Save name" onPress={save} />
    </FormPage>
  );
}
