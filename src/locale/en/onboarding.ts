export const onboarding = {
    fitting: {
        title: 'Clip the pod to your laces',
        body: 'Fix it low on one shoe, under two crossings of the laces, so that it can’t wobble.',
    },
    waking: {
        title: 'Wake it with a tap or a shake',
        body: 'The pod sleeps to save its battery. A tap, a shake or a few steps wakes it.',
    },
    pairing: {
        title: 'Pair it once',
        body: 'With Bluetooth on, open Devices and tap your pod, and your heart rate monitor if you have one. No pod yet? Try Demo mode in Settings.',
    },
    training: {
        title: 'For training only',
        body: '$t(common:notMedical) $t(common:podMayDiffer)',
    },
    heartRate: 'For heart rate zones, add your age or max heart rate, or leave both empty.',
    progress: 'Page {{page}} of {{total}}',
    next: 'Next',
    finish: 'Finish',
};
