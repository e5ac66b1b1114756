import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/runtime/follow-theme';
import { Tappable } from './tappable';

let timestamp = 0;

/** Taps one button, and then another that is `apart` points away, `gapMs` later. */
function secondPresses({ gapMs, apart, steppers = [] }) {
    const [first, second] = [jest.fn(), jest.fn()];
    render(
        <>
            <Tappable testID="first" onPress={first} isRepeatable={steppers.includes('first')} />
            <Tappable testID="second" onPress={second} isRepeatable={steppers.includes('second')} />
        </>,
    );
    const tap = (id, afterMs, pageY) => {
        timestamp += afterMs;
        fireEvent.press(screen.getByTestId(id), { nativeEvent: { timestamp, pageX: 90, pageY } });
    };
    tap('first', 5000, 300);
    tap('second', gapMs, 300 + apart);
    expect(first).toHaveBeenCalledTimes(1);
    return second.mock.calls.length;
}

test.each([
    [{ gapMs: 120, apart: 0 }, 0],
    [{ gapMs: 400, apart: 25 }, 0],
    [{ gapMs: 500, apart: 0 }, 1],
    [{ gapMs: 120, apart: 56 }, 1],
    [{ gapMs: 120, apart: 0, steppers: ['first', 'second'] }, 1],
    [{ gapMs: 120, apart: 0, steppers: ['second'] }, 0],
])('on a phone, a second tap %j presses %i times', (taps, presses) => {
    expect(secondPresses(taps)).toBe(presses);
});
