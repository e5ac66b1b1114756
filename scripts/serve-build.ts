import { createServer, type Server } from 'node:http';
import serveHandler from 'serve-handler';

/** Serves an exported web build on this machine only. Port 0 picks a free one. */
export function serveBuild(folder: string, port: number): Promise<{ url: string; server: Server }> {
    const server = createServer((request, response) =>
        serveHandler(request, response, {
            public: folder,
            // The app has one page, and works out the rest of the address itself.
            rewrites: [{ source: '**', destination: '/index.html' }],
        }),
    );
    return new Promise((resolve) => {
        server.listen(port, '127.0.0.1', () => {
            const address = server.address();
            const chosen = typeof address === 'object' ? address?.port : port;
            resolve({ url: `http://127.0.0.1:${chosen}`, server });
        });
    });
}
