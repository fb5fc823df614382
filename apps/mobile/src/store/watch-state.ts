import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../platform/subscription';
import type { AppStore, RootState } from './store';

/** Calls `onChange` whenever the selected value stops being shallowly equal to the previous one. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let previous = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (shallowEqual(value, previous)) return;
    previous = value;
    onChange(value);
  });
}
