import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker, IosDatePicker } from '@/adapters/device/date-picker';

const VALUE = new Date(2027, 0, 20);
const PICKED_DATE = new Date(2027, 1, 3);

function createProps() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  return { label: 'الموعد', mode: 'date', value: VALUE, ...callbacks } as const;
}

function finishDialog(type: 'set' | 'dismissed') {
  const onChange = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange;
  act(() => onChange?.({ type, nativeEvent: { timestamp: 0, utcOffset: 0 } }, PICKED_DATE));
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  it('opens the dialog once, however often the form renders', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.rerender(<AndroidDatePicker {...createProps()} value={PICKED_DATE} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date to the latest callback', () => {
    const latestProps = createProps();
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...latestProps} />);

    finishDialog('set');

    expect(latestProps.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes without a change when the dialog is cancelled', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    finishDialog('dismissed');

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('reports the preselected day on opening', () => {
    const props = createProps();

    render(<IosDatePicker {...props} />);

    expect(props.onChange).toHaveBeenCalledWith(VALUE);
  });

  it('stays open when the month wheel changes the date', () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    fireEvent(screen.getByLabelText(props.label), 'change', { type: 'set' }, PICKED_DATE);

    expect(props.onChange).toHaveBeenLastCalledWith(PICKED_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
