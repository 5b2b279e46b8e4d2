import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns to the previous screen, or to the stack's first route when there is none. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  };
}
