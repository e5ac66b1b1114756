// Serves the exported web build on this machine: npm run serve -- [folder] [port]
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

const [folder = 'dist/web', port = '8080'] = process.argv.slice(2);

createServer((request, response) =>
    serveHandler(request, response, {
        public: folder,
        // The app has one page, and works out the rest of the address itself.
        rewrites: [{ source: '**', destination: '/index.html' }],
    }),
).listen(Number(port), '127.0.0.1', () => console.log(`http://127.0.0.1:${port}`));
