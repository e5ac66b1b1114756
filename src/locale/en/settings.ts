export const settings = {
    units: {
        title: 'Units',
        km: 'Kilometres',
        mi: 'Miles',
        note: 'Only the display changes. Your saved runs stay as they were measured.',
    },
    language: {
        title: 'Language',
        phone: 'Same as the phone',
        en: 'English',
        th: 'ไทย',
    },
    theme: {
        title: 'Theme',
        system: 'Same as the phone',
        light: 'Light',
        dark: 'Dark',
    },
    maxHr: {
        title: 'Max heart rate',
        age: 'Age (optional)',
        field: 'Max heart rate (bpm)',
        note: 'Your heart rate zones are based on it. Until you set your own, it is estimated as 220\u00a0−\u00a0age.',
        useEstimate: 'Use the estimate, {{estimate}} bpm',
    },
    zones: {
        title: 'Heart rate zones',
        field: 'Zone {{zone}} from (%)',
        unordered: 'Must be above {{percent}}%, where the zone before starts.',
        note: 'Percent of your max heart rate, {{maxHr}} bpm. Saved runs keep the zones they were run with.',
        below: 'Under {{next}} bpm',
        between: '{{from}}–{{to}} bpm',
        above: '{{from}} bpm and up',
    },
    layoutDetail: 'Tiles, their size and their order',
    demo: {
        title: 'Demo mode',
        detail: 'Made-up readings, with no pod. Off again when the app restarts.',
        locked: 'Finish your run to switch this.',
        pod: 'Demo pod',
        behaviour: {
            normal: 'Work normally',
            dropout: 'Drop out',
            slow: 'Go slow',
            refuse: 'Refuse to connect',
        },
        oldFirmware: 'An older pod, with no running form.',
    },
    share: {
        title: 'Share app',
        message:
            'I track my treadmill runs with {{name}}: live pace, cadence and running form from a foot pod.',
        failed: 'Sharing is not available here. You can copy this text instead.',
    },
    rate: {
        title: 'Rate app',
        noPage: 'This copy of the app has no store page, so there is nowhere to rate it yet.',
        failed: 'The store could not be opened on this phone.',
    },
};
