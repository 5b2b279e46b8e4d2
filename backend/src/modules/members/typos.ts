/** True if the words differ by one missing, extra or wrong letter, or by two adjacent letters swapped. */
export function isOneEditApart(leftWord: string, rightWord: string): boolean {
  if (leftWord === rightWord) return false;
  const [left, right] = [Array.from(leftWord), Array.from(rightWord)];
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const areSuffixesEqual = (leftOffset: number, rightOffset: number) =>
    left.slice(index + leftOffset).join('') === right.slice(index + rightOffset).join('');
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    areSuffixesEqual(1, 1) ||
    areSuffixesEqual(1, 0) ||
    areSuffixesEqual(0, 1) ||
    (isSwap && areSuffixesEqual(2, 2))
  );
}
