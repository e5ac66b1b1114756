export const summary = {
    gone: 'This run has been deleted.',
    rename: 'Rename',
    name: 'Name',
    totals: {
        speed: 'Average speed',
        cadence: 'Average cadence',
        avgHr: 'Average heart rate',
        maxHr: 'Max heart rate',
        stride: 'Average stride',
    },
    analysisFailed:
        'This run is saved, but its charts and intervals could not be worked out. The app will try again when you next open it.',
    showAll: 'Show all {{total}}',
    start: { time: '{{weekday}} {{time}}', dateAndTime: '{{weekday}} {{date}}, {{time}}' },
    headline: { distance: 'Distance {{unit}}', duration: 'Time', pace: 'Pace {{unit}}' },
    notes: {
        time: '{{time}} was not measured, because the pod was not sending. Pace and speed leave it out.',
        distance:
            '{{distance}} of the treadmill’s distance was not measured by the pod. It changes no pace or split.',
        factor: 'Includes this pod’s treadmill factor of {{factor}}.',
    },
    description: {
        reps: '{{total}} reps',
        atPace: '{{set}} at {{pace}}',
        steady: 'Steady at {{speed}}',
        walk: 'Walk at {{speed}}',
        mostly: 'Mostly at {{speed}}',
        progression: 'Progression, {{speed}}',
        varied: 'Varied, {{speed}}',
    },
    intervals: {
        reps: 'Reps',
        stages: 'Stages',
        peak: 'Peak',
        before: 'Warm up',
        between: 'Recovery',
        after: 'Cool down',
    },
    movement: { running: 'Running', walking: 'Walking', standing: 'Standing' },
    form: {
        title: 'Running form',
        explain: {
            groundContact:
                'How long one foot stays on the belt with each step. It gets shorter as you speed up, so compare it only at the same pace.',
            legSwing:
                'How long the same foot is in the air, from leaving the belt to landing again. With ground contact, it makes one full cycle of that leg.',
            stride: 'How far one step takes you. Speed is stride times cadence, so it grows as you run faster.',
            footStrike:
                'Which part of the foot lands first. Runners differ, it shifts with speed and shoes, and no pattern is best for everyone.',
        },
    },
    usual: {
        title: 'Your usual at this pace',
        pace: 'At {{pace}}, where this run spent longest.',
        range: 'usually {{min}}–{{max}}',
        notYet: 'After {{runs}} earlier runs with a minute at {{pace}}, this shows how a run compares with your usual.',
    },
    byPace: 'Form by pace',
    drift: {
        title: 'Start to finish',
        longer: 'At the same pace, ground contact was {{ms}} ms longer in the last third than in the first, and {{cadence}}.',
        shorter:
            'At the same pace, ground contact was {{ms}} ms shorter in the last third than in the first, and {{cadence}}.',
        same: 'At the same pace, ground contact was about the same in the last third as in the first, and {{cadence}}.',
        cadence: {
            higher: 'cadence was {{spm}} spm higher',
            lower: 'cadence was {{spm}} spm lower',
            same: 'cadence held',
        },
        cannot: 'The start and the finish can’t be compared: that takes two minutes of the first third and of the last at paces that they share.',
    },
    splits: {
        title: 'Splits',
        unmeasured: '* Part of this split was not measured; its pace leaves that out.',
    },
    charts: {
        title: 'Over time',
        average: 'average {{value}}',
        minutes: '{{minutes}} min',
        hint: 'Hold a finger on a chart to read it',
        describe: '{{metric}} over {{time}}: from {{min}} to {{max}}, average {{average}}.',
    },
    zones: { title: 'Time in zones', share: 'Share' },
};
