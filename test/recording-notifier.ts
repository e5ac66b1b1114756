import { Listeners } from '@/sensors/listeners';

/** The spec's stand-in for the notification: it stores the calls, and its buttons can be pressed. */
export class RecordingNotifier {
    calls = [];
    /** What the notification shows now. */
    showing = null;
    readonly actions = new Listeners<'pause' | 'resume'>();
    readonly opens = new Listeners();

    show = (state) => this.record('show', state);
    update = (state) => this.record('update', state);
    dismiss = () => this.record('dismiss', null);
    onAction = (listener) => this.actions.add(listener);
    onOpen = (listener) => this.opens.add(listener);

    private record(method, state) {
        this.calls.push({ method, state });
        this.showing = state;
    }
}
