import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the height that the keyboard or the system bar covers at the bottom of the window.
 * Unlike KeyboardAvoidingView's offset from the top, it does not depend on headers or modals.
 */
export function useBottomInset(): number {
  const isIos = Platform.OS === 'ios';
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    function updateHeight(event: KeyboardEvent, height: number) {
      if (isIos) Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(height);
    }
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        updateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', (event) =>
        updateHeight(event, 0),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isIos]);

  // The reported height includes the home indicator on iOS, but not Android's navigation bar.
  return isIos ? Math.max(keyboardHeight, bottom) : keyboardHeight + bottom;
}

export function useIsKeyboardOpen(): boolean {
  return useBottomInset() > useSafeAreaInsets().bottom;
}
