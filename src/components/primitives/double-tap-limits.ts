/** A tap this soon after another and this near it, in points, is the rest of a double tap. */
export const DOUBLE_TAP = { withinMs: 450, reach: 40 };
