import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_RANGE = { min: '1900-01-01', max: '2100-12-31' };
const INPUT_STYLE = {
    boxSizing: 'border-box',
    width: '100%',
    height: 56,
    padding: '0 16px',
    border: '1px solid rgb(128 128 144 / 30%)',
    borderRadius: 14,
    background: 'rgb(128 128 144 / 12%)',
    font: '500 18px Inter, system-ui, sans-serif',
};

export function BrowserDatePicker({ mode, value, timeZone, language, colorScheme, onChange }) {
    const zonedValue = dayjs(value).tz(timeZone);
    const fields = { date: zonedValue.format('YYYY-MM-DD'), time: zonedValue.format('HH:mm') };

    // A partly typed value is invalid, and stays in the uncontrolled input until it is complete.
    function handleChange({ target }) {
        if (target.validity.valid) {
            const { date, time } = { ...fields, [mode]: target.value };
            onChange(dayjs.tz(`${date} ${time}`, timeZone).valueOf());
        }
    }

    return (
        <input
            key={mode}
            type={mode}
            aria-label={`${mode} picker`}
            lang={language}
            required
            {...(mode === 'date' && DATE_RANGE)}
            defaultValue={fields[mode]}
            onChange={handleChange}
            style={{ ...INPUT_STYLE, colorScheme }}
        />
    );
}
