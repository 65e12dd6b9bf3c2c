import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createIosDatePicker } from '../../adapters/date_picker';

const DatePicker = createIosDatePicker(DateTimePicker);
const PROPS = {
    mode: 'date',
    value: 1_800_000_000_000,
    timeZone: 'Asia/Taipei',
    language: 'zh-Hant',
    colorScheme: 'dark',
};

test('configures the native spinner with the zone, language and color scheme', () => {
    render(<DatePicker {...PROPS} />);

    expect(screen.root.props).toMatchObject({
        date: 1_800_000_000_000,
        displayIOS: 'spinner',
        locale: 'zh-Hant',
        themeVariant: 'dark',
        timeZoneName: 'Asia/Taipei',
    });
});

test('reports a native change in epoch milliseconds', () => {
    const onChange = jest.fn();
    render(<DatePicker {...PROPS} onChange={onChange} />);

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 1_800_086_400_000 } });

    expect(onChange.mock.calls).toEqual([[1_800_086_400_000]]);
});
