import type { Cancel } from '@/model/clock';

/** Listeners as others see them: only their owner emits. */
export type Signal<Value = void> = Pick<Listeners<Value>, 'add'>;

export class Listeners<Value = void> {
    private readonly listeners = new Set<(value: Value) => void>();

    get size(): number {
        return this.listeners.size;
    }

    add(listener: (value: Value) => void): Cancel {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    emit(value: Value): void {
        // A copy, since a listener may add another that must not hear this value.
        for (const listener of [...this.listeners]) listener(value);
    }
}
