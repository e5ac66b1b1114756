export const workout = {
    pause: 'Pause',
    resume: 'Resume',
    paused: 'Paused',
    saving: 'Saving…',
    stop: 'Stop',
    holdToStop: 'Hold Stop for a second to end the run.',
    turn: 'Turn the screen',
    editLayout: 'Edit tiles',
    leave: 'Back to Home; the run goes on',
    podLost: "Pod not sending — check it's awake.",
    writeFault: {
        full: 'Storage is full. The run is kept; retrying.',
        other: 'Can’t write to storage. The run is kept; retrying.',
    },
    average: 'average {{value}}',
    stride: 'stride {{value}}',
    usual: 'Your usual: {{min}}–{{max}}',
    form: {
        oldFirmware: 'Needs firmware 1.3.0',
        none: 'This pod doesn’t send form data',
        walking: 'walking',
    },
    confirmStop: {
        title: 'End this run?',
        end: 'End run',
    },
    short: {
        title: 'Discard this short run?',
        body: 'It lasted less than 30 seconds.',
        keep: 'Keep',
    },
    discard: 'Discard',
    interrupted: {
        title: 'A run was interrupted',
        body: '“{{name}}” had reached {{distance}} in {{time}} when the app closed.',
    },
    notificationChannel: 'Run in progress',
};
