import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMountedRef } from './useMountedRef';

/** Navigation for the end of asynchronous work. It moves only the caller's own screen, and nothing once that has closed. */
export function useScreenNavigation() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isMounted = useMountedRef();

  // Without a target, a stack applies the action to whichever screen is on top.
  function dispatchToOwnScreen(action) {
    if (isMounted.current) navigation.dispatch({ ...action, source: key, target: navigation.getState().key });
  }

  const isInView = () => isMounted.current && navigation.isFocused();

  return {
    isInView,
    closeScreen: () => dispatchToOwnScreen(CommonActions.goBack()),
    replaceScreen: (name, params) => dispatchToOwnScreen(StackActions.replace(name, params)),

    openScreen(...parameters) {
      if (isInView()) navigation.navigate(...parameters);
    },
  };
}
