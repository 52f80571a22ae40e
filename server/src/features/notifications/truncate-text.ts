/** Returns `text` on one line and at most `maxLength` code points long, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\p{Control}+/gu, ' ')];
  return characters.length <= maxLength ? characters.join('') : `${characters.slice(0, maxLength - 1).join('')}…`;
}
