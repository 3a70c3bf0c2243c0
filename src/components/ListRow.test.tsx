import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './ListRow';

test('a switch has its label in the prop that the native control reads', () => {
  render(<SwitchRow label="Memory reminders" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Memory reminders');
});
