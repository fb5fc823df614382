import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/create-i18n';
import { Banner } from './Banner';
import { ConcealmentContext } from './ConcealmentContext';
import { BottomSheet } from './screen/BottomSheet';
import { Text } from './Text';

const i18n = createI18n('en');

// A native modal does not inherit the opacity of its React ancestors, so none is concealed here.
function TestSheet({ isVisible, isConcealed }: { isVisible: boolean; isConcealed: boolean }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ConcealmentContext value={isConcealed}>
          <BottomSheet isVisible={isVisible} title="Sheet" onClose={() => undefined}>
            <Text>Pay slip</Text>
          </BottomSheet>
        </ConcealmentContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

it('keeps the content of an open sheet mounted but invisible', () => {
  render(<TestSheet isVisible isConcealed={false} />);

  screen.rerender(<TestSheet isVisible isConcealed />);

  expect(screen.getByText('Pay slip', { includeHiddenElements: true })).not.toBeVisible();
});

it('does not present a sheet during concealment', () => {
  render(<TestSheet isVisible={false} isConcealed />);

  screen.rerender(<TestSheet isVisible isConcealed />);

  expect(screen.queryByText('Pay slip', { includeHiddenElements: true })).toBeNull();
});

it('presents a deferred sheet when concealment ends', () => {
  render(<TestSheet isVisible isConcealed />);

  screen.rerender(<TestSheet isVisible isConcealed={false} />);

  expect(screen.getByText('Pay slip')).toBeVisible();
});

it.each([
  { isConcealed: true, expectedCount: 0 },
  { isConcealed: false, expectedCount: 1 },
])(
  'announces a banner $expectedCount times with isConcealed $isConcealed',
  ({ isConcealed, expectedCount }) => {
    const announceMessage = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
      .mockClear();

    render(
      <ConcealmentContext value={isConcealed}>
        <Banner message="Pay slip" />
      </ConcealmentContext>,
    );

    expect(announceMessage).toHaveBeenCalledTimes(expectedCount);
  },
);
