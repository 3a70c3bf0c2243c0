import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './ListRow';

test('a switch has its label in the prop that the native control reads', () => {
  render(<SwitchRow label="Memory reminders" isOn onChange={jest.fn()} />);

  const control = screen.getByLabelText('Memory reminders');
  expect(control).toHaveProp('accessibilityLabel', 'Memory reminders');
});
