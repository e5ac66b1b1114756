// npm run serve -- [folder] [port]
import { serveBuild } from './serve-build';

const [folder = 'dist/web', port = '8080'] = process.argv.slice(2);

void serveBuild(folder, Number(port)).then(({ url }) => console.log(url));
