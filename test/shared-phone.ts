import { TestPhone } from './test-phone';

/** The phone under this test file's screens. */
export const phone = new TestPhone();
