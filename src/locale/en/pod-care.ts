export const podCare = {
    battery: 'Battery',
    firmware: 'Firmware',
    away: 'Not connected, so these are from last time. Tap or shake the pod to wake it.',
    noPod: {
        title: 'No pod is paired',
        body: 'Pair your pod to see its battery and firmware here.',
    },
    cadence: {
        title: 'How cadence is counted',
        automatic: 'Automatic',
        one: 'One foot',
        both: 'Both feet',
        detected: {
            none: 'Not detected yet. A few seconds of running settles it.',
            one: 'Detected: one foot',
            both: 'Detected: both feet',
        },
        note: 'Most pods count one foot, and the app doubles that. Change this only if your cadence looks half or double what it should be.',
    },
    factor: {
        title: 'Treadmill factor',
        unset: 'Readings are as the pod sends them. To set a factor, match a run to the treadmill in its summary.',
        set: 'Speed, distance and stride are multiplied by this, to match your treadmill.',
        reset: 'Reset factor',
        resetTitle: 'Reset the treadmill factor?',
        resetBody: 'New runs will use the pod’s own readings. Saved runs stay as they are.',
        confirm: 'Reset',
    },
    help: 'Help',
    fitting: {
        title: 'Fitting the pod',
        first: 'Slide the clip under two crossings of the laces, low on the shoe.',
        second: 'Press the pod into the clip, and tighten the laces until it can’t wobble.',
        third: 'Use the same shoe and spot each time, so that your runs can be compared.',
    },
    waking: {
        title: 'Waking the pod',
        first: 'Tap the pod, shake it, or take a few steps.',
        second: 'Keep the phone close, with Bluetooth on. A paired pod connects by itself.',
        third: 'If it doesn’t, check its battery, and that no watch or other app is using it.',
    },
};
