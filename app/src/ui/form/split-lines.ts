/** Returns the non-empty lines of a typed or pasted list. The cells of a spreadsheet row are joined by a space. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.replace(/\t+/g, ' ').trim())
    .filter((line) => line !== '');
}
