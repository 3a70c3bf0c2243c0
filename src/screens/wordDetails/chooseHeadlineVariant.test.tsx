import { chooseHeadlineVariant } from './chooseHeadlineVariant';

test.each([
  ['pasketti', 1, 'childLarge'],
  ['pasketti', 2, 'childSmall'],
  ['hippo-pommus', 1, 'childMedium'],
  ['woof woof', 1, 'childLarge'],
  ['とうもころし', 1, 'childMedium'],
  ['a b c d e f g h i j k l m n o p q r s', 1, 'childSmall'],
])('"%s" at font scale %d in 220 points is %s', (text, fontScale, expectedVariant) => {
  expect(chooseHeadlineVariant(text, 220, fontScale)).toBe(expectedVariant);
});
