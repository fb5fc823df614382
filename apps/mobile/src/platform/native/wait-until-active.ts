/** The part of React Native's `AppState` that `waitUntilActive` reads. */
interface AppStateSource {
  currentState: string;
  addEventListener: (type: 'change', listener: (state: string) => void) => { remove: () => void };
}

export async function waitUntilActive(appState: AppStateSource): Promise<void> {
  if (appState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = appState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
