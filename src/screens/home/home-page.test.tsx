import { fireEvent, screen } from 'expo-router/testing-library';
import { onPhone, openApp, phone } from '@test/open-app';

test('Start with no pod explains, and leads to Demo mode', async () => {
    await openApp();
    fireEvent.press(screen.getByText('Start Workout'));
    expect(screen.getByText('Pair a pod first')).toBeOnTheScreen();
    expect(phone.run.phase).toBe('idle');

    await onPhone(() => fireEvent.press(screen.getByText('Turn on Demo mode')));
    expect(screen.getByTestId('pod-chip')).toHaveTextContent('Pod connected · 82%');
});
