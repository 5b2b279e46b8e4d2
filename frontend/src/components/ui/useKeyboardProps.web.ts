import { type KeyboardEvent, useEffect, useRef } from 'react';

// react-native-web activates only buttons with Space.
const SPACE_ROLES: (string | null)[] = ['tab', 'radio', 'checkbox'];

export function useKeyboardProps(isDisabled: boolean): object {
  const activatedElementRef = useRef<HTMLElement>(null);

  // A button loses the focus while it is disabled, such as during the confirmation that it opened.
  useEffect(() => {
    if (isDisabled) return;
    if (document.activeElement === document.body)
      activatedElementRef.current?.focus({ preventScroll: true });
    activatedElementRef.current = null;
  }, [isDisabled]);

  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const { key, currentTarget } = event;
      if (key === 'Enter' || key === ' ') activatedElementRef.current = currentTarget;
      if (key !== ' ' || !SPACE_ROLES.includes(currentTarget.role)) return;
      event.preventDefault();
      if (!event.repeat) currentTarget.click();
    },
  };
}
