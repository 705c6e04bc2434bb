import { I18nManager } from 'react-native';

import { layoutDirection } from '@/adapters/device/layout-direction';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)("overrides the phone's own direction with %s", (direction, expected) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.saveDirection(direction);

  expect(allowRTL).toHaveBeenCalledWith(expected);
  expect(forceRTL).toHaveBeenCalledWith(expected);
});

it.each([
  [false, 'rtl', true],
  [false, 'ltr', false],
  [true, 'rtl', false],
  [true, 'ltr', true],
] as const)('with isRTL %s, choosing %s needs a reload: %s', (isRTL, direction, expected) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  expect(layoutDirection.needsReload(direction)).toBe(expected);
});
