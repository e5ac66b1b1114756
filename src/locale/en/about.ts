export const about = {
    title: 'About',
    version: 'Version {{version}}',
    medical:
        'Its readings are for training, not for diagnosing or treating anything. If you feel unwell, stop and see a doctor.',
    readings: 'Readings may differ.',
    privacy: {
        title: 'Privacy',
        kept: 'Your runs, heart rate, settings and paired devices are kept on this phone only. The app has no account, server, advertising or tracking, and never reads your location.',
        shared: 'Nothing leaves the phone unless you share it: a run, a backup or the error log.',
        deleted:
            'Deleting the app deletes all of it, and the phone’s own backup does not include it. To keep your runs, use Back up in Settings.',
    },
    errorLog: {
        title: 'Error log',
        empty: 'No errors have been recorded.',
        body: 'If something went wrong, this log helps to find out why. It holds error messages and their times, and none of your runs.',
        share: 'Share error log',
    },
};
