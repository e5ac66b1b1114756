export const form = {
    title: 'Running form',
    stepsTitle: 'Cadence and stride',
    figure: 'Figure to show',
    runningOnly: 'Cadence and stride here are from steady running only.',
    way: {
        gctMs: { lower: 'shorter', higher: 'longer' },
        legSwingMs: { lower: 'shorter', higher: 'longer' },
        cadenceSpm: { lower: 'lower', higher: 'higher' },
        strideCm: { lower: 'shorter', higher: 'longer' },
    },
    usual: {
        changed: '{{figure}} was {{amount}} {{way}} than your usual at these speeds.',
        sameForm: 'Your form was as usual at these speeds.',
        sameSteps: 'Your cadence and stride were as usual at these speeds.',
        firstRun: 'Your next run will show how it compares with this one.',
        firstDemoRun: 'Your next Demo run will show how it compares with this one.',
        newSpeeds: 'These speeds are new for you, so there is no usual for them yet.',
        unsteady: 'A comparison with your usual takes a minute of steady running.',
        demoOff: 'Demo runs are compared only while Demo mode is on.',
        basis_one: 'Compared with your previous run',
        basis_other: 'Compared with your last {{count}} runs',
        otherPod: '{{basis}}, on another pod. Pods can differ by a few percent.',
        rowChanged: '{{amount}} {{way}} than usual',
        rowSame: 'As usual',
    },
    explain: {
        gctMs: 'How long one foot stays on the belt with each step. It gets shorter as you speed up, so it is compared only at the same speed.',
        legSwingMs:
            'How long the same foot is in the air, from leaving the belt to landing again. With ground contact, it makes one full cycle of that leg.',
        cadenceSpm:
            'Steps a minute, counting both feet. It rises a little with speed, and no number is best for everyone.',
        strideCm:
            'How far one step takes you. Speed is stride times cadence, so it grows as you run faster.',
    },
    bySpeed: {
        title: 'At each speed',
        thisRun: 'This run',
        usual: 'Your usual',
        chart: '{{figure}} against speed. {{points}}.',
        point: '{{value}} at {{speed}}',
        pointWithUsual: '{{value}} at {{speed}}, usually {{usual}}',
    },
    strike: {
        explain: 'Which part of the foot landed first. No pattern is best for everyone.',
        bySpeed: 'By speed',
        overTime: 'Over time',
        chart: 'Foot strike over time. At the start: {{first}}. At the finish: {{last}}.',
    },
    ends: {
        title: 'Start to finish',
        thirds: {
            changed:
                '{{figure}} at {{pace}} went from {{first}} in the first third to {{last}} in the last.',
            same: '{{figure}} at {{pace}} stayed about the same: {{first}} in the first third, and {{last}} in the last.',
        },
        reps: {
            changed:
                '{{figure}} at {{pace}} went from {{first}} in the first rep to {{last}} in the last.',
            same: '{{figure}} at {{pace}} stayed about the same: {{first}} in the first rep, and {{last}} in the last.',
        },
        bridged: 'That allows for the last being run at {{pace}}.',
        rowChanged: '{{way}}',
        rowSame: 'similar',
        row: '{{figure}}: from {{first}} to {{last}}, {{verdict}}.',
    },
    trend: {
        title: 'Form at {{speed}}',
        chooseSpeed: 'Choose a speed',
        speedChoice_one: '{{pace}} · {{count}} run',
        speedChoice_other: '{{pace}} · {{count}} runs',
        changed: '{{figure}} is {{amount}} {{way}} than {{when}}.',
        same: '{{figure}} is about the same as {{when}}.',
        unclear: '{{figure}} varies from run to run, with no clear change.',
        lastIsOdd: 'The latest run stands apart.',
        inMonth: 'in {{month}}',
        earlierInMonth: 'earlier in {{month}}',
        runsNeeded_one: '{{count}} more run at this speed will show whether it is changing.',
        runsNeeded_other: '{{count}} more runs at this speed will show whether it is changing.',
        hint: 'Tap a dot to open its run',
        otherPod: 'Hollow dots: another pod',
        chart: '{{figure}} at {{speed}}, a dot for each run: {{first}} on {{from}}, and {{last}} on {{to}}.',
    },
};
