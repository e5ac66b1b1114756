export const podCare = {};
