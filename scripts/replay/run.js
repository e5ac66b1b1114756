// The app imports its migrations as text, and some libraries that Node cannot `require`, so the
// replay command is bundled first, as the app itself is.
const path = require('node:path');
const { buildSync } = require('esbuild');

const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    platform: 'node',
    external: ['sql.js'],
    loader: { '.sql': 'text' },
    write: false,
});
new Function('require', outputFiles[0].text)(require);
