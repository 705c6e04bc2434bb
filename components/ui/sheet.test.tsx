import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { clearSession } from '@/api/session';
import { AppProviders } from '@/components/shell/app-providers';
import { Sheet, SheetUnderlay } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { renderScreen } from '@/dev/testing/render';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 0, right: 0, bottom: 0, left: 0 }),
}));

async function pressHardwareBack() {
  jest.mocked(BackHandler.addEventListener).mock.calls.findLast(([, handler]) => handler());
}

const CLOSE_REQUESTS = {
  "Android's Back": pressHardwareBack,
  'a route change': async () => router.push('/notifications'),
  'sign-out': clearSession,
};

function createSheet(isOpen: boolean): ReactElement {
  return (
    <>
      <SheetUnderlay>
        <Text>الشاشة</Text>
      </SheetUnderlay>
      <Sheet isOpen={isOpen} onClose={jest.fn()} title="الدفع" />
    </>
  );
}

beforeEach(() => jest.spyOn(BackHandler, 'addEventListener'));
afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(CLOSE_REQUESTS))('on %s', (_name, requestClose) => {
  it.each([
    [false, 1],
    [true, 0],
  ])('with isLocked %s, calls onClose %i times', async (isLocked, expectedCount) => {
    const onClose = jest.fn();
    renderScreen(<Sheet isOpen isLocked={isLocked} onClose={onClose} title="الدفع" />);

    await act(async () => void (await requestClose()));

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });
});

it.each([
  [true, 0],
  [false, 1],
])('with isOpen %s, a screen reader finds %i texts beneath it', (isOpen, expectedCount) => {
  render(createSheet(isOpen), { wrapper: AppProviders });

  expect(screen.queryAllByText('الشاشة')).toHaveLength(expectedCount);
});

function suppressDismissal() {
  const { prototype } = jest.requireMock('@gorhom/bottom-sheet').BottomSheetModal;
  jest.spyOn(prototype, 'dismiss').mockImplementation();
}

it('unmounts a modal that is closed before it has opened', () => {
  suppressDismissal();
  render(createSheet(true), { wrapper: AppProviders });

  screen.rerender(createSheet(false));

  expect(screen.UNSAFE_queryByType(BottomSheetModal)).toBeNull();
});

it('presents a new modal when it reopens during the closing animation', () => {
  suppressDismissal();
  render(createSheet(true), { wrapper: AppProviders });
  screen.UNSAFE_getByType(BottomSheetModal).props.onChange(0);
  screen.rerender(createSheet(false));
  const { onDismiss: finishClosing } = screen.UNSAFE_getByType(BottomSheetModal).props;
  const closingModal = screen.UNSAFE_getByType(BottomSheetModal).instance;

  screen.rerender(createSheet(true));
  act(finishClosing);

  expect(screen.UNSAFE_getByType(BottomSheetModal).instance === closingModal).toBe(false);
});
