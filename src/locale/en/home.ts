export const home = {
    thisWeek_one: '{{count}} run this week',
    thisWeek_other: '{{count}} runs this week',
    lastWeek: 'last week',
    day_one: '{{date}}: {{count}} run',
    day_other: '{{date}}: {{count}} runs',
    demoLeftOut_one: '{{count}} Demo run is not counted.',
    demoLeftOut_other: '{{count}} Demo runs are not counted.',
    start: 'Start Workout',
    recent: 'Recent',
    inProgress: 'Run in progress',
    backToRun: 'Back to your run',
    pod: {
        none: 'No pod',
        away: 'Pod not connected',
        connected: 'Pod connected',
    },
    hr: {
        none: 'No heart rate monitor',
        away: 'Monitor not connected',
    },
    backupPod: {
        title: 'Is this the pod from your backup?',
        body: 'The backup has a pod with a treadmill factor of {{factor}}. If it is the one paired here, it gets back its settings and its runs.',
        yes: 'It’s the same pod',
        no: 'It’s another pod',
    },
    needPod: {
        title: 'Pair a pod first',
        body: 'Speed, distance and cadence come from the pod on your shoe. With no pod, Demo mode shows the app with made-up readings.',
        devices: 'Go to Devices',
        demo: 'Turn on Demo mode',
    },
};
