const ELLIPSIS = '…';

/** Returns the longest prefix of `text` that fits, and at least one character. */
function findFittingPrefix(text: string, isFitting: (line: string) => boolean): string {
  let prefix = '';
  for (const character of text) {
    if (prefix !== '' && !isFitting(prefix + character)) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Breaks `text` at spaces where possible. Text beyond `maxLineCount` lines becomes an ellipsis. */
export function wrapText(
  text: string,
  maxLineCount: number,
  isFitting: (line: string) => boolean,
): string[] {
  const prefix = findFittingPrefix(text, isFitting);
  if (prefix === text) {
    return [text];
  }
  if (maxLineCount === 1) {
    return [findFittingPrefix(text, (line) => isFitting(line + ELLIPSIS)).trimEnd() + ELLIPSIS];
  }
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefix.length;
  const remainingText = text.slice(breakIndex).trimStart();
  return [text.slice(0, breakIndex), ...wrapText(remainingText, maxLineCount - 1, isFitting)];
}
