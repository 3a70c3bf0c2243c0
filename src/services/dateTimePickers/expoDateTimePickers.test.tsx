import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { expoDateTimePickers } from './expoDateTimePickers';

// The library's own date conversion runs; only the native views beneath it are replaced.
jest.mock('expo', () => {
  const { View } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo'),
    requireNativeView: (_module: string, viewName: string) =>
      function NativeView(props: object) {
        return <View {...props} testID={viewName.includes('Picker') ? 'picker' : undefined} />;
      },
    requireNativeModule: () => ({ getMaterialColors: () => ({}) }),
  };
});

const { DatePicker, TimePicker } = expoDateTimePickers;
const isAndroid = Platform.OS === 'android';
const createProps = () => ({ accentColor: '#0066D6', onChange: jest.fn(), onClose: jest.fn() });
const getNativePicker = () => screen.getByTestId('picker');

function selectNatively(instant: Date) {
  const [eventName, date] = isAndroid
    ? ['dateSelected', instant.getTime()]
    : ['dateChange', instant.toISOString()];
  fireEvent(getNativePicker(), eventName, { nativeEvent: { date } });
}

/** Material names a day by its UTC midnight; SwiftUI keeps the local time of day. */
function getNativeDay(date: string) {
  return new Date(isAndroid ? `${date}T00:00Z` : `${date}T12:00`);
}

test('the date picker opens on the stored day', () => {
  render(<DatePicker {...createProps()} value="2024-03-10" maximumDate="2027-01-11" />);

  const { initialDate, selection } = getNativePicker().props;
  expect(new Date(initialDate ?? selection)).toEqual(getNativeDay('2024-03-10'));
});

test.each(['2024-01-01', '2024-03-10', '2026-12-31'])('selecting %s returns that day', (date) => {
  const props = createProps();
  render(<DatePicker {...props} value="2025-06-15" maximumDate="2027-01-11" />);

  selectNatively(getNativeDay(date));

  expect(props.onChange).toHaveBeenCalledWith(date);
});

test('the time picker returns the local time of day', () => {
  const props = createProps();
  render(<TimePicker {...props} value="19:00" />);

  selectNatively(new Date('2001-01-15T02:30'));

  expect(props.onChange).toHaveBeenCalledWith('02:30');
});

test("a selection closes Android's dialog and leaves iOS's inline picker open", () => {
  const props = createProps();
  render(<TimePicker {...props} value="19:00" />);

  selectNatively(new Date('2001-01-15T08:00'));

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
