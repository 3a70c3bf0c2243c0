import { correctWordSchema, createHeardOnSchema, profileNameSchema } from './inputSchemas';

const bounds = { today: '2027-01-11', birthDate: '2024-09-01' };
const getMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('a name of spaces is refused', () => {
  expect(getMessage(profileNameSchema, '   ')).toBe('Enter a name.');
});

test('a name of 41 characters is refused', () => {
  expect(getMessage(profileNameSchema, 'a'.repeat(41))).toBe('Use 40 characters or fewer.');
});

test('NUL and unpaired surrogates are dropped, and emoji stay', () => {
  expect(correctWordSchema.parse('do\0g\ud83d 🐶')).toBe('dog 🐶');
});

test.each([
  ['2027-01-12', 'Choose today or an earlier day.'],
  ['2024-08-31', 'That day is before their birth date.'],
  ['2026-02-30', 'Choose a date.'],
])('heardOn %s is refused', (heardOn, expectedMessage) => {
  expect(getMessage(createHeardOnSchema(bounds), heardOn)).toBe(expectedMessage);
});

test('a stored date stays valid after the birth date moves past it', () => {
  const schema = createHeardOnSchema({ ...bounds, storedHeardOn: '2024-08-31' });
  expect(schema.parse('2024-08-31')).toBe('2024-08-31');
});
