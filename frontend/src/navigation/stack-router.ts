import { type NavigationAction, type NavigationState, type Router } from '@react-navigation/native';

interface Destination {
  name?: string;
  params?: { id?: string };
}

/**
 * Makes `navigate` to the current screen with another `id` push it instead of replacing its params.
 * `getId` would also do that, but it reorders mounted screens, which the native stack does not support.
 */
export function extendStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const current: Destination | undefined = state.routes[state.index];
      const next: Destination | undefined = action.payload;
      const opensOtherItem =
        action.type === 'NAVIGATE' &&
        next?.name === current?.name &&
        next?.params?.id !== current?.params?.id;
      return router.getStateForAction(
        state,
        opensOtherItem ? { ...action, type: 'PUSH' } : action,
        options,
      );
    },
  };
}
