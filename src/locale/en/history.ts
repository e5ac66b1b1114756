export const history = {
    thisWeek: 'this week',
    lastWeek: 'last week {{distance}}',
    weekBars: 'Distance in each of the last {{weeks}} weeks, oldest first: {{distances}}.',
    weekTotals_one: '{{count}} run · {{distance}}',
    weekTotals_other: '{{count}} runs · {{distance}}',
    deleteNamed: 'Delete {{name}}',
};
