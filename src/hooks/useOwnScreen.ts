import { StackActions, useRoute, type StackActionType } from '@react-navigation/native';

import { useAppNavigation } from './useAppNavigation';

/** Neither function has an effect once the screen has closed. */
interface OwnScreen {
  /** Closes the screens above this one. */
  revealScreen: () => void;
  /** Closes this screen and keeps those above it. */
  closeScreen: () => void;
}

/**
 * `goBack` and `replace` act on the top screen, which can be another one after an `await` or a
 * notification tap. These functions act on the calling screen.
 */
export function useOwnScreen(): OwnScreen {
  const navigation = useAppNavigation();
  const route = useRoute();

  function dispatchToOwnRoute(action: StackActionType): void {
    const stack = navigation.getState();
    if (!stack.routes.some(({ key }) => key === route.key)) return;
    navigation.dispatch({ ...action, source: route.key, target: stack.key });
  }

  return {
    closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
    revealScreen() {
      if (navigation.isFocused()) return;
      dispatchToOwnRoute(StackActions.popTo(route.name, undefined, { merge: true }));
    },
  };
}
