import type { LabelSize } from "./label-sizes";

/** `message` is in the user's words. `requiredSize` is null if no offered size is large enough. */
export type LabelRenderResult =
  | { readonly status: "rendered"; readonly zpl: string }
  | {
      readonly status: "tooSmall";
      readonly requiredSize: LabelSize | null;
      readonly message: string;
    }
  | { readonly status: "invalidBarcode"; readonly message: string };
