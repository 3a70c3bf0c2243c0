import { Appearance } from 'react-native';

import { expoDevice } from './expoDevice';

jest.mock('expo-constants', () => ({ deviceName: `${'a'.repeat(99)}🐥` }));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s appearance sets the native colour scheme to %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  expoDevice.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

test('a long device name is cut between characters', () => {
  expect(expoDevice.getName()).toBe('a'.repeat(99));
});
