export const devices = {
    nearby: 'Nearby',
    kind: {
        pod: 'Foot pod',
        hr: 'Heart rate monitor',
        both: 'Foot pod and heart rate monitor',
        unknown: 'Type unknown',
    },
    connected: 'Connected',
    waiting: 'Not connected',
    pairing: 'Pairing…',
    forget: 'Forget',
    forgetNamed: 'Forget {{name}}',
    forgetTitle: 'Forget {{name}}?',
    forgetBody: {
        pod: 'The app will stop using it as your foot pod. Your runs stay, and it gets its treadmill factor back if you pair it again.',
        hr: 'The app will stop using it as your heart rate monitor. Your runs stay.',
    },
    silent: 'Connected, but not sending',
    silentChip: { pod: 'Pod not sending', hr: 'No heart rate' },
    silentAdvice: {
        pod: 'Take a few steps, or tap the pod to wake it. On a watch or treadmill, start its running mode or broadcast.',
        hr: 'Wet the strap’s contacts and wear it snugly. On a watch, turn on heart rate broadcast.',
    },
    held: 'Connected to this phone',
    role: {
        title: 'How will you use {{name}}?',
        body: 'It sends both running speed and heart rate.',
        both: 'Both',
        add: { pod: 'Also use as your foot pod', hr: 'Also use for heart rate' },
    },
    replace: {
        title: 'Replace {{old}} with {{name}}?',
        body: {
            pod: 'The app uses one foot pod at a time. {{old}} gets its treadmill factor and cadence choice back if you pair it again.',
            hr: 'The app uses one heart rate monitor at a time.',
        },
        confirm: 'Replace',
        same: 'It’s the same device',
    },
    returning: {
        title: 'Reconnect {{name}}',
        detail: 'Same name, new address. Names repeat in a gym, so tap only if it’s yours',
    },
    podCare: 'Pod Care',
    podCareDetail: 'Battery, firmware, fitting and waking',
    searching: 'Searching. Tap or shake your pod to wake it, and put your strap on.',
    scanFailed: 'The search stopped. On Android 11 and older, Location must be on to search.',
    others: 'Other devices ({{count}})',
    othersDetail: 'Some pods don’t say what they are until they connect.',
    signal: {
        strong: 'Strong signal',
        fair: 'Fair signal',
        weak: 'Weak signal',
    },
    choose: {
        pod: 'Pair a foot pod',
        hr: 'Pair a heart rate monitor',
    },
    failed: {
        unreachable:
            'Could not connect to {{name}}. Wake it, bring it closer, and check that no watch or other app is using it.',
        unsuitable: '{{name}} does not send the running speed or heart rate that this app needs.',
        chooser: 'The browser did not allow choosing a device.',
    },
    bluetooth: {
        off: {
            title: 'Bluetooth is off',
            body: 'Turn Bluetooth on to find your pod and heart rate monitor.',
        },
        denied: {
            title: 'Bluetooth is not allowed',
            body: 'Allow this app to use Bluetooth, so that it can find your pod and heart rate monitor. Older Android phones call this permission Location.',
        },
        unsupported: {
            title: 'No Bluetooth here',
            body: 'This phone or browser can’t use Bluetooth, so it can’t reach a pod. Demo mode works without it.',
        },
    },
    openSettings: 'Open Settings',
    demoName: { pod: 'Demo pod', hr: 'Demo strap' },
    demoNote: 'Demo mode is on, so these devices are simulated. Your own stay paired.',
    battery: 'Battery {{percent}}%',
    batteryUnknown: 'Battery unknown',
    firmware: 'Firmware {{version}}',
    firmwareUnknown: 'Firmware unknown',
    podConnected: '{{name}} connected',
};
