import type { ZodType } from 'zod';
import type { Cancel } from '@/model/clock';
import { GATT } from '../protocol/identifiers';
import {
    FrameReader,
    encodeFrame,
    isSameCommand,
    nextSequence,
    replyTo,
    type Command,
    type Frame,
} from './smp-frames';
import { UpdateError, failureOf, type UpdateGuard } from './update-guard';
import { ATT_HEADER_BYTES, type Link } from '../radio/radio';

export const REPLY_TIMEOUT_MS = 5000;
export const TRIES_PER_REQUEST = 3;
const WANTED_MTU = 247;

/** Sends one request at a time over one link. */
export class SmpClient {
    private sequence = 0;
    private onPiece: ((piece: Uint8Array) => void) | null = null;
    private onDrop: (() => void) | null = null;
    private unsubscribe: Cancel;
    private readonly cancelDropWatch: Cancel;

    private constructor(
        private readonly link: Link,
        private readonly guard: UpdateGuard,
        /** The most bytes that one request may have. */
        readonly frameLimit: number,
    ) {
        this.unsubscribe = this.subscribe();
        this.cancelDropWatch = link.onDrop(() => this.onDrop?.());
    }

    static async open(link: Link, guard: UpdateGuard): Promise<SmpClient> {
        if (!link.has(GATT.update)) throw new UpdateError('unsupported');
        const mtu = await guard.within(REPLY_TIMEOUT_MS, () => link.requestMtu(WANTED_MTU));
        return new SmpClient(link, guard, Math.min(mtu, WANTED_MTU) - ATT_HEADER_BYTES);
    }

    /** A reply that does not fit `schema` is a refusal. */
    async request<Reply>(
        command: Command,
        body: object,
        schema: ZodType<Reply>,
        timeoutMs = REPLY_TIMEOUT_MS,
    ): Promise<Reply> {
        for (let tries = 1; ; tries += 1) {
            try {
                const answer = await this.guard.within(timeoutMs, () => this.send(command, body));
                const reply = schema.safeParse(answer);
                if (reply.success) return reply.data;
                throw new UpdateError('refused');
            } catch (error) {
                if (failureOf(error) !== 'silent' || tries === TRIES_PER_REQUEST) throw error;
                // The silence may be a subscription that failed.
                this.unsubscribe();
                this.unsubscribe = this.subscribe();
            }
        }
    }

    close(): void {
        this.unsubscribe();
        this.cancelDropWatch();
    }

    private subscribe(): Cancel {
        return this.link.subscribe(GATT.update, (piece) => this.onPiece?.(piece));
    }

    private send(command: Command, body: object): Promise<unknown> {
        this.sequence = nextSequence(this.sequence);
        const request: Frame = { ...command, sequence: this.sequence, body };
        const bytes = encodeFrame(request);
        if (bytes.length > this.frameLimit) throw new UpdateError('unsupported');
        const awaited = replyTo(request, null);
        // A new reader, so that half of a lost reply does not spoil the next.
        const reader = new FrameReader();
        return new Promise((resolve, reject) => {
            this.onDrop = () => reject(new UpdateError('linkLost'));
            this.onPiece = (piece) => {
                for (const frame of reader.take(piece)) {
                    if (frame.sequence === awaited.sequence && isSameCommand(frame, awaited))
                        resolve(frame.body);
                }
            };
            this.link.write(GATT.update, bytes).catch(reject);
        });
    }
}
