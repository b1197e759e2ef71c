/**
 * One form for all spellings that differ in letter case, in any script. Ending in upper case joins ß with SS and the
 * two Greek sigmas. The dot is what Turkish İ leaves behind. Phone keyboards curl apostrophes unasked.
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replaceAll('I\u0307', 'I')
    .replace(/[‘’]/g, "'")
    .normalize('NFC');
}

/** A LIKE pattern, escaped with `!`, for titles that contain the text. */
export function containing(text: string): string {
  return `%${foldCase(text).replace(/[!%_]/g, '!$&')}%`;
}
