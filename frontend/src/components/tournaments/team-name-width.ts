const CHARACTER_WIDTH_EM = 0.56;
// Names of short words still need room for more than one word per line.
const MIN_LINE_LENGTH = 9;

/** Estimates the narrowest column in which `teamNames` wrap without breaking a word. */
export function estimateMinNameWidth(teamNames: string[], fontSize: number): number {
  const wordLengths = teamNames.flatMap((name) => name.split(' ').map((word) => word.length));
  return Math.max(MIN_LINE_LENGTH, ...wordLengths) * CHARACTER_WIDTH_EM * fontSize;
}
