/**
 * Anything but spaces, control and format characters, what Unicode says to draw as nothing
 * (joiners, fillers, variation selectors), and three symbols whose glyph is blank.
 */
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/u;

/** False for a name that would show as a blank, which `trim` does not find. */
export const hasVisibleText = (text: string): boolean => VISIBLE.test(text);
