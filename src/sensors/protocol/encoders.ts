import { STRIKES } from '@/running/types';
import {
    FORM_PACKET_BYTES,
    HR_FLAGS,
    SPEED_FLAGS,
    SPEED_STEPS_PER_MPS,
    TOTAL_STEPS_PER_METRE,
    fieldsOf,
    type FormPacket,
} from './decoders';

// The device's side of the packets, for the simulated pod and strap.

export function encodeRunningSpeed(speedMps: number, rawCadence: number, totalM: number) {
    const bytes = new Uint8Array(8);
    const fields = fieldsOf(bytes);
    fields.setUint8(0, SPEED_FLAGS.total);
    fields.setUint16(1, Math.round(speedMps * SPEED_STEPS_PER_MPS), true);
    fields.setUint8(3, Math.round(rawCadence));
    fields.setUint32(4, Math.round(totalM * TOTAL_STEPS_PER_METRE), true);
    return bytes;
}

export function encodeHeartRate(bpm: number) {
    return Uint8Array.of(HR_FLAGS.contactKnown | HR_FLAGS.contact, Math.round(bpm));
}

export function encodeForm({ strike, gctMs, legSwingMs }: FormPacket) {
    const bytes = new Uint8Array(FORM_PACKET_BYTES);
    const fields = fieldsOf(bytes);
    fields.setUint8(0, strike ? STRIKES.indexOf(strike) + 1 : 0);
    fields.setUint16(1, Math.round(gctMs), true);
    fields.setUint16(3, Math.round(legSwingMs), true);
    return bytes;
}

export function encodeText(text: string) {
    return new TextEncoder().encode(text);
}
