import { IconButton } from "@rockhead/ui/icon-button";
import { TextField, type TextFieldProps } from "@rockhead/ui/text-field";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={isVisible ? "Hide password" : "Show password"}
          icon={isVisible ? EyeOff : Eye}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
