import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ListGroup } from "@rockhead/ui/list-group";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ExpressionField, type ExpressionFieldProps } from "./expression-field";

interface OptionalExpressionProps extends Omit<ExpressionFieldProps, "value" | "onChange"> {
  readonly switchTitle: string;
  readonly value: string | undefined;
  readonly onChange: (expression: string | undefined, undoMessage?: string) => void;
}

/** A switch that reveals an expression. An empty expression is reported as undefined. */
export function OptionalExpression({
  switchTitle,
  value,
  onChange,
  ...fieldProps
}: OptionalExpressionProps): ReactElement {
  const [isSwitchedOn, setIsSwitchedOn] = useState(false);
  const isOpen = isSwitchedOn || value !== undefined;

  function toggleExpression(isChecked: boolean): void {
    setIsSwitchedOn(isChecked);
    if (value !== undefined) onChange(undefined, `${switchTitle} switched off`);
  }

  function changeExpression(expression: string): void {
    setIsSwitchedOn(true);
    onChange(expression.trim() === "" ? undefined : expression);
  }

  return (
    <ListGroup>
      <CheckableRow
        role="switch"
        title={switchTitle}
        isChecked={isOpen}
        onChange={toggleExpression}
      />
      {isOpen && (
        <View className="p-4">
          <ExpressionField {...fieldProps} value={value ?? ""} onChange={changeExpression} />
        </View>
      )}
    </ListGroup>
  );
}
