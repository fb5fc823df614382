import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { RootStackParamList } from '../../navigation/routes';

type RootRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootStackParamList>,
  Action
>;

/**
 * Makes a screen that would cover `FairQrCode` replace it instead. A tapped notification or a shared
 * PDF then has to pass that screen's `usePreventRemove`, like the close button.
 */
export function createFairModeRouter<Action extends NavigationAction>(
  stackRouter: RootRouter<Action>,
): Pick<RootRouter<Action>, 'getStateForAction'> {
  return {
    getStateForAction(state, action, options) {
      const result = stackRouter.getStateForAction(state, action, options);
      if (result?.stale !== false) return result;

      const routes = result.routes.filter(
        ({ name }, index) => name !== 'FairQrCode' || index === result.index,
      );
      if (routes.length === result.routes.length) return result;
      return { ...result, routes, index: routes.length - 1 };
    },
  };
}
