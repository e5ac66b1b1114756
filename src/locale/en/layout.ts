export const layout = {
    title: 'Workout layout',
    orientation: {
        title: 'Orientation',
        portrait: 'Portrait',
        landscape: 'Landscape',
    },
    hint: '{{used}} of {{most}} tiles. Tap one for its options, or drag its handle.',
    add: 'Add a tile',
    replace: {
        title: 'Replace which tile?',
        body: 'A layout holds {{most}} tiles. Choose the one that makes way for {{name}}.',
    },
    size: {
        title: 'Size',
        S: 'Small',
        M: 'Medium',
        L: 'Large',
    },
    style: {
        title: 'Style',
        number: 'Number',
        bar: 'Bar',
        dial: 'Dial',
    },
    position: 'Position {{place}} of {{total}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove tile',
    lastTile: 'A layout needs at least one tile.',
    undo: 'Undo',
    reset: {
        action: 'Reset layout',
        title: 'Reset this layout?',
        body: 'It goes back to the default tiles. The other orientation stays as it is.',
        confirm: 'Reset',
    },
};
