/** What a tile can show. Layouts are stored with these names. */
export const METRIC_IDS = [
    'time',
    'speed',
    'pace',
    'distance',
    'cadence',
    'heartRate',
    'hrZone',
    'stride',
    'groundContact',
    'footStrike',
    'legSwing',
] as const;
export type MetricId = (typeof METRIC_IDS)[number];
