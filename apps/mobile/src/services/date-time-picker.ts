/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  readonly title: string;
  readonly mode: "date" | "datetime";
  readonly initialValue: Date;
  readonly onConfirm: (value: Date) => void;
  readonly onCancel: () => void;
}
