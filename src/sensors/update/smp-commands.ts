import { z } from 'zod';
import { OP } from './smp-frames';

const GROUP = { system: 0, image: 1 };

export const COMMANDS = {
    readState: { op: OP.read, group: GROUP.image, command: 0 },
    writeState: { op: OP.write, group: GROUP.image, command: 0 },
    upload: { op: OP.write, group: GROUP.image, command: 1 },
    reset: { op: OP.write, group: GROUP.system, command: 5 },
};

export const bytesSchema = z.instanceof(Uint8Array);
/** Devices may leave out a flag that is false. */
const flag = z.boolean().default(false);

const slotSchema = z.object({
    slot: z.number(),
    version: z.string(),
    hash: bytesSchema,
    active: flag,
    pending: flag,
    confirmed: flag,
});
export type Slot = z.infer<typeof slotSchema>;

/** Errors come as `rc`, or from the protocol's second version as `err`. */
export const successSchema = z.object({
    rc: z.literal(0).optional(),
    err: z.object({ rc: z.literal(0) }).optional(),
});

export const stateSchema = successSchema.extend({ images: z.array(slotSchema) });

/** `off` is the next byte that the device wants. */
export const uploadedSchema = successSchema.extend({ off: z.int().nonnegative() });
