import { useNavigationState } from '@react-navigation/native';

/**
 * A stranger can hold the phone while this is true, so a shared PDF or a pressed notification must
 * not open a screen. Requires a component whose closest navigator is the root stack.
 */
export function useIsFairQrCodeShown(): boolean {
  return useNavigationState(({ routes, index }) => routes[index]?.name === 'FairQrCode');
}
