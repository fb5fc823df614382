import { fireEventAsync, screen } from '@testing-library/react-native';
import type { TabParamList } from '../src/navigation/routes';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function selectMonth(label: string, year: string, monthName: string): Promise<void> {
  await pressButton(label);
  await pressButton(year);
  await pressButton(monthName);
}

export async function openTab(name: keyof TabParamList): Promise<void> {
  await fireEventAsync.press(await screen.findByTestId(`tab-${name}`));
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function selectOption(label: string, optionName: string | RegExp): Promise<void> {
  await pressButton(label);
  await pressControl('radio', optionName);
}

/** Presses the native back button of the screen that shows `visibleText`. */
export async function leaveScreen(visibleText: string): Promise<void> {
  await fireEventAsync(await screen.findByText(visibleText), 'headerBackButtonClicked');
}
