/** Written by `npm run migration`: the text of each migration, oldest first. */
declare const bundle: { migrations: Record<string, string> };
export default bundle;
