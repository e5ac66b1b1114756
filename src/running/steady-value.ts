import { median } from './statistics';

/** A reading further than this share from the shown value is a real change. */
const JUMP_SHARE = 0.06;
/** Smaller errors add up, each fading by this factor a reading, until they pass the limit. */
const ERROR_FADE = 0.95;
const ERROR_LIMIT = 0.07;
const RECENT_READINGS = 7;

/**
 * A value that holds still through noise and follows a change at once. Noise errs both ways and
 * cancels; a small real change errs one way and adds up, and the value then moves to the median
 * of the recent readings in a single step.
 */
export class SteadyValue {
    private shown: number | null = null;
    private error = 0;
    private recent: number[] = [];

    get value(): number | null {
        return this.shown;
    }

    add(reading: number | null): void {
        if (reading === null) return;
        if (!this.shown || Math.abs(reading - this.shown) > JUMP_SHARE * this.shown) {
            this.recent = [reading];
            return this.moveTo(reading);
        }
        if (this.recent.push(reading) > RECENT_READINGS) this.recent.shift();
        this.error = this.error * ERROR_FADE + (reading - this.shown) / this.shown;
        if (Math.abs(this.error) > ERROR_LIMIT) this.moveTo(median(this.recent));
    }

    /** After a gap, what came before says nothing about the next reading. */
    forget(): void {
        this.shown = null;
    }

    private moveTo(value: number): void {
        this.shown = value;
        this.error = 0;
    }
}
