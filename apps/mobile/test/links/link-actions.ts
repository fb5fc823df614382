import { screen } from '@testing-library/react-native';
import type { Link } from '@vault/domain';
import type { Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { renderSignedInApp } from '../render-app';
import { enterText, openTab, pressButton } from '../user-actions';

export async function renderLinksTab(owner: Owner): Promise<FakePlatform> {
  const phone = await renderSignedInApp(owner);
  await openTab('Links');
  return phone;
}

/** Enters the label "Application", after which the form is valid. */
export async function renderNewLinkEditor(owner: Owner): Promise<FakePlatform> {
  const phone = await renderLinksTab(owner);
  await pressButton('New link');
  await enterText('Label', 'Application');
  return phone;
}

export async function renderLinkDetail(owner: Owner, link: Link): Promise<FakePlatform> {
  const phone = await renderLinksTab(owner);
  await pressButton(link.label);
  return phone;
}

export async function renderFairMode(owner: Owner): Promise<FakePlatform> {
  const phone = await renderLinksTab(owner);
  await pressButton('Fair mode');
  return phone;
}

/** Resolves when Link Detail shows the saved link. */
export async function submitLink(buttonName: 'Create link' | 'Save'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Duplicate' });
}

export function findPlansScreen() {
  return screen.findByRole('button', { name: 'Restore purchases' });
}

/** Moves only the phone's clock, and returns the app to the foreground. */
export function expireLinkOnPhone(phone: FakePlatform, { expiresAt }: Link): void {
  phone.clock.setNow(expiresAt);
  phone.device.setAppState('active');
}
