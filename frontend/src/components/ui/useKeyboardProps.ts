/** On phones the system operates a control with a hardware keyboard. */
export function useKeyboardProps(_isDisabled: boolean): object {
  return {};
}
