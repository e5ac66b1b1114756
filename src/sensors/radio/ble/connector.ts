import type { Link } from '../radio';
import type { Adapter } from './adapter';
import { Connection } from './connection';

/** Keeps one connection a device, since the library tells connections apart by device alone. */
export class Connector {
    private readonly latest = new Map<string, Connection>();

    constructor(private readonly adapter: Adapter) {
        adapter.changed.add((state) => {
            if (state === 'on') return;
            // Not left to the library: a pending connect may never hear that Bluetooth went off.
            const connections = [...this.latest.values()];
            this.latest.clear();
            connections.forEach((connection) => connection.end());
        });
    }

    async connect(id: string, signal: AbortSignal): Promise<Link> {
        if (this.adapter.isStarting && !signal.aborted) await this.nextStateOrAbort(signal);
        if (signal.aborted) throw new Error(`Gave up connecting to ${id}`);
        const { client } = this.adapter;
        if (!client) throw this.adapter.unavailable();

        const previous = this.latest.get(id);
        const connection = new Connection(client, id, previous?.released);
        this.latest.set(id, connection);
        const opening = connection.open(signal);
        // Last, because its drop listeners may connect again.
        previous?.end();
        return opening;
    }

    private nextStateOrAbort(signal: AbortSignal): Promise<void> {
        return new Promise((resolve) => {
            const finish = () => {
                stopWatching();
                signal.removeEventListener('abort', finish);
                resolve();
            };
            const stopWatching = this.adapter.changed.add(finish);
            signal.addEventListener('abort', finish);
        });
    }
}
