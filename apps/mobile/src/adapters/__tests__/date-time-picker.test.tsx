import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import { AndroidPicker } from "../date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHOSEN_DATE = new Date(2027, 0, 5, 8, 0);
const CHOSEN_TIME = new Date(2027, 0, 5, 16, 30);

beforeEach(() => openDialog.mockClear());

test("a render with new callbacks leaves the open Android dialog alone", () => {
  const { rerender } = render(createPicker(jest.fn()));
  rerender(createPicker(jest.fn()));

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("the time dialog starts from the chosen date", () => {
  render(createPicker(jest.fn()));
  chooseValue(CHOSEN_DATE);

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: "time", value: CHOSEN_DATE });
});

test("a date and time is confirmed once, after the second dialog", () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  chooseValue(CHOSEN_DATE);
  chooseValue(CHOSEN_TIME);

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
});

function createPicker(onConfirm: (value: Date) => void) {
  return (
    <AndroidPicker
      title="Start"
      mode="datetime"
      initialValue={new Date(2027, 0, 9, 8, 0)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

function chooseValue(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, value);
}
