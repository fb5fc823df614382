import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { RootStackParamList, ScreenProps } from '../../navigation/routes';

export type ReviewRoute = ScreenProps<'DocumentReview'>['route'];

export type NextRoute =
  | { name: 'DocumentDetail' | 'Redaction'; params: { documentId: string } }
  | { name: 'Scanner'; params: RootStackParamList['Scanner'] };

/**
 * Returns a navigation action that replaces the review and its Scanner with `nextRoutes`. It finds
 * them by key, because a PDF shared during saving opens another review above this one.
 */
export function createCloseReviewAction(reviewRoute: ReviewRoute, nextRoutes: NextRoute[]) {
  return (state: NavigationState) => {
    const openRoutes = state.routes.filter(({ key }) => key !== reviewRoute.params.scannerKey);
    const reviewIndex = openRoutes.findIndex(({ key }) => key === reviewRoute.key);
    const routes = [
      ...openRoutes.slice(0, reviewIndex),
      ...nextRoutes.map((route) => ({ ...route, key: `${route.name}-${reviewRoute.key}` })),
      ...openRoutes.slice(reviewIndex + 1),
    ];
    // The user can have closed the review during saving.
    return CommonActions.reset(
      reviewIndex === -1 ? state : { ...state, routes, index: routes.length - 1 },
    );
  };
}
