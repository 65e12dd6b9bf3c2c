import { render, screen } from '@testing-library/react-native';

import { createAndroidDatePicker } from '../../adapters/date_picker';

const PROPS = {
    mode: 'time',
    value: 1_800_000_000_000,
    timeZone: 'Asia/Taipei',
    uses24HourClock: true,
};

let dialogs, dismiss, DatePicker;

beforeEach(() => {
    dialogs = [];
    dismiss = jest.fn();
    DatePicker = createAndroidDatePicker({ open: (options) => dialogs.push(options), dismiss });
});

test('opens the dialog on mount', () => {
    render(<DatePicker {...PROPS} />);

    expect(dialogs).toMatchObject([
        {
            mode: 'time',
            value: new Date(1_800_000_000_000),
            timeZoneName: 'Asia/Taipei',
            is24Hour: true,
        },
    ]);
});

test('does not reopen the dialog when the parent renders again', () => {
    render(<DatePicker {...PROPS} onChange={jest.fn()} />);

    screen.rerender(<DatePicker {...PROPS} onChange={jest.fn()} />);

    expect(dialogs).toHaveLength(1);
});

test('reports the selection to the latest onChange', () => {
    const onChange = jest.fn();
    render(<DatePicker {...PROPS} onChange={jest.fn()} />);
    screen.rerender(<DatePicker {...PROPS} onChange={onChange} />);

    dialogs[0].onValueChange({}, new Date(1_800_000_060_000));

    expect(onChange.mock.calls).toEqual([[1_800_000_060_000]]);
});

test.each(['onDismiss', 'onError'])('reports %s of the dialog as a dismissal', (callbackName) => {
    const onDismiss = jest.fn();
    render(<DatePicker {...PROPS} onDismiss={onDismiss} />);

    dialogs[0][callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
    render(<DatePicker {...PROPS} />);

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('time');
});
