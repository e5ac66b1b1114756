import type { podCare as english } from '../en/pod-care';

export const podCare: typeof english = {};
