import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useBottomInset } from './use-bottom-inset';

function SafeArea({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

function emitKeyboardEvent(eventName: string, height: number) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

describe.each([
  { os: 'ios', showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', expected: 300 },
  { os: 'android', showEvent: 'keyboardDidShow', hideEvent: 'keyboardDidHide', expected: 334 },
] as const)('on $os', ({ os, showEvent, hideEvent, expected }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });

  it(`returns ${expected} for a reported keyboard height of 300`, () => {
    const { result } = renderHook(useBottomInset, { wrapper: SafeArea });

    emitKeyboardEvent(showEvent, 300);

    expect(result.current).toBe(expected);
  });

  it('returns the safe-area inset after the keyboard closes', () => {
    const { result } = renderHook(useBottomInset, { wrapper: SafeArea });
    emitKeyboardEvent(showEvent, 300);

    emitKeyboardEvent(hideEvent, 300);

    expect(result.current).toBe(34);
  });
});
