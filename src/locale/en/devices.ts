export const devices = {
    nearby: 'Nearby',
    kind: {
        pod: 'Foot pod',
        hr: 'Heart rate monitor',
        unknown: 'Type unknown',
    },
    connected: 'Connected',
    waiting: 'Not connected',
    pairing: 'Pairing…',
    forget: 'Forget',
    forgetNamed: 'Forget {{name}}',
    forgetTitle: 'Forget {{name}}?',
    forgetBody: 'The app will stop connecting to it. Your runs stay.',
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
