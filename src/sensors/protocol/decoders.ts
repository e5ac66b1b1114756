import { STRIKES, type Strike } from '@/running/types';

// Each decoder gives a packet's raw fields, or null if it is shorter than its flags demand.
// Reserved bits and extra bytes are ignored. Fields are little-endian.

export interface RunningSpeedPacket {
    speedMps: number;
    /** One foot or both, depending on the pod; and so two steps or one. */
    rawCadence: number;
    rawLengthCm: number | null;
    totalM: number | null;
}

export interface HeartRatePacket {
    bpm: number;
    /** Null if the strap does not report skin contact. */
    hasContact: boolean | null;
}

export interface FormPacket {
    strike: Strike | null;
    /** 0 for none. */
    gctMs: number;
    legSwingMs: number;
}

export const SPEED_STEPS_PER_MPS = 256;
export const TOTAL_STEPS_PER_METRE = 10;
export const SPEED_FLAGS = { length: 0b1, total: 0b10 };
export const HR_FLAGS = { wide: 0b1, contact: 0b10, contactKnown: 0b100, energy: 0b1000 };
export const FORM_PACKET_BYTES = 5;

export const fieldsOf = (bytes: Uint8Array) =>
    new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function decodeRunningSpeed(bytes: Uint8Array): RunningSpeedPacket | null {
    const flags = bytes[0] ?? 0;
    const hasLength = (flags & SPEED_FLAGS.length) !== 0;
    const hasTotal = (flags & SPEED_FLAGS.total) !== 0;
    const totalAt = hasLength ? 6 : 4;
    if (bytes.length < totalAt + (hasTotal ? 4 : 0)) return null;
    const fields = fieldsOf(bytes);
    return {
        speedMps: fields.getUint16(1, true) / SPEED_STEPS_PER_MPS,
        rawCadence: fields.getUint8(3),
        rawLengthCm: hasLength ? fields.getUint16(4, true) : null,
        totalM: hasTotal ? fields.getUint32(totalAt, true) / TOTAL_STEPS_PER_METRE : null,
    };
}

export function decodeHeartRate(bytes: Uint8Array): HeartRatePacket | null {
    const flags = bytes[0] ?? 0;
    const isWide = (flags & HR_FLAGS.wide) !== 0;
    if (bytes.length < (isWide ? 3 : 2) + (flags & HR_FLAGS.energy ? 2 : 0)) return null;
    const fields = fieldsOf(bytes);
    return {
        bpm: isWide ? fields.getUint16(1, true) : fields.getUint8(1),
        hasContact: flags & HR_FLAGS.contactKnown ? (flags & HR_FLAGS.contact) !== 0 : null,
    };
}

export function decodeForm(bytes: Uint8Array): FormPacket | null {
    if (bytes.length < FORM_PACKET_BYTES) return null;
    const fields = fieldsOf(bytes);
    return {
        strike: STRIKES[fields.getUint8(0) - 1] ?? null,
        gctMs: fields.getUint16(1, true),
        legSwingMs: fields.getUint16(3, true),
    };
}

export function decodeBattery([percent]: Uint8Array): number | null {
    return percent === undefined || percent > 100 ? null : percent;
}

/** Device information is free text, sometimes ended by a zero byte. */
export function decodeText(bytes: Uint8Array): string | null {
    return new TextDecoder().decode(bytes).split('\0')[0]?.trim() || null;
}
