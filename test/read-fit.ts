import FitParser from 'fit-file-parser';

/** Reads a FIT file with a library that shares no code with the writer, checksums included. */
export const readFit = (bytes: Uint8Array) =>
    new FitParser({ force: false, strict: true }).parseAsync(new Uint8Array(bytes).buffer);

/** Steps a minute from FIT's cycles of one foot. */
export const stepsPerMinute = (cycles, fraction) => (cycles + fraction) * 2;

/** The time for which the timer ran, by its events alone. */
export const timedSeconds = ({ events }) =>
    events.reduce(
        (total, { event_type, timestamp }) =>
            total + (event_type === 'start' ? -timestamp : +timestamp) / 1000,
        0,
    );
