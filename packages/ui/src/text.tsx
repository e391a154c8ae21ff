import { tva, type VariantProps } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const textStyle = tva({
  base: "text-foreground",
  variants: {
    variant: {
      title: "font-heading-bold text-3xl",
      heading: "font-heading text-lg",
      subheading: "font-heading text-base",
      body: "font-body text-base",
      strong: "font-body-semibold text-base",
      secondary: "font-body text-sm text-muted-foreground",
      label: "font-body-semibold text-sm text-muted-foreground",
      caption: "font-body-semibold text-xs text-muted-foreground",
    },
    color: {
      foreground: "text-foreground",
      "muted-foreground": "text-muted-foreground",
      background: "text-background",
      primary: "text-primary",
      "primary-foreground": "text-primary-foreground",
      warning: "text-warning",
      critical: "text-critical",
      success: "text-success",
      paper: "text-paper",
      ink: "text-ink",
    },
  },
});

type TextStyleProps = VariantProps<typeof textStyle>;
export type TextColor = NonNullable<TextStyleProps["color"]>;

export function Text({
  variant = "body",
  color,
  className,
  ...props
}: NativeTextProps & TextStyleProps): ReactElement {
  return <NativeText className={textStyle({ variant, color, class: className })} {...props} />;
}
