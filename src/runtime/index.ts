import { createRuntime } from './create-runtime';
import { createPlatformParts } from './platform-parts';

/** The app's one set of services, shared by the screens and the background task. */
export const runtime = createRuntime(createPlatformParts());
