import { parseInviteCode } from './inviteCode';

const CODE = '0123456789abcdef0123456789abcdef';

test.each([
  ` ${CODE}\n`,
  CODE.toUpperCase(),
  '0123 4567 89ab cdef-0123-4567-89ab-cdef',
  `https://sync.example.test/invites/${CODE}?utm=1`,
  `lellow://join/${CODE}`,
  `Join Mila's journal: https://sync.example.test/invites/${CODE}.`,
])('finds the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

test.each(['', 'hello', CODE.slice(1), `${CODE}0`, `https://sync.example.test/invites/${CODE}ff`])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
