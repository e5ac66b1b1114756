import { useEffect, useState } from 'react';
import { SHORT_RUN_MS } from '@/running/limits';
import { runtime } from '@/runtime';

const HINT_MS = 3000;

/** The steps between touching Stop and a run that is saved or discarded. */
export function useStopping() {
    const { session, stores, clock } = runtime;
    const [step, setStep] = useState<{ name: 'hint' | 'confirm' | 'short' } | null>(null);
    useEffect(() => {
        if (step?.name === 'hint') return clock.after(HINT_MS, () => setStep(null));
    }, [step, clock]);

    const end = (how: 'save' | 'discard') => {
        setStep(null);
        void session[how]();
    };
    return {
        step: step?.name,
        hint: () => setStep({ name: 'hint' }),
        confirm: () => setStep({ name: 'confirm' }),
        cancel: () => setStep(null),
        end,
        stop() {
            session.pause();
            const { phase, view } = stores.run.getState();
            if (phase !== 'paused' || !view) return;
            if (view.activeMs < SHORT_RUN_MS) setStep({ name: 'short' });
            else end('save');
        },
    };
}

export type Stopping = ReturnType<typeof useStopping>;
