import type { ProfileColor } from '@/domain/types';

export interface SampleVersion {
  childForm: string;
  /** The date is relative to today, so that the sample always has memories. */
  yearsAgo?: number;
  daysAgo: number;
  hasNoRecording?: boolean;
}

export interface SampleWord {
  correctWord: string;
  meaning?: string;
  hasPhoto?: boolean;
  /** Oldest first. */
  versions: [SampleVersion, ...SampleVersion[]];
}

export interface SampleChild {
  name: string;
  color: ProfileColor;
  ageMonths: number;
  words: SampleWord[];
}

export const SAMPLE_CHILDREN: SampleChild[] = [
  {
    name: 'Mila',
    color: 'teal',
    ageMonths: 34,
    words: [
      { correctWord: 'mummy', versions: [{ childForm: 'mama', yearsAgo: 2, daysAgo: 2 }] },
      {
        correctWord: 'dog',
        meaning: 'Any animal with four legs.',
        versions: [
          { childForm: 'woof woof', daysAgo: 560 },
          { childForm: 'goggy', daysAgo: 410 },
        ],
      },
      {
        correctWord: 'banana',
        versions: [
          { childForm: 'nana', yearsAgo: 1, daysAgo: 0 },
          { childForm: 'bananna', daysAgo: 90 },
        ],
      },
      {
        correctWord: 'water',
        meaning: 'Also milk, juice and rain.',
        versions: [{ childForm: 'wawa', yearsAgo: 1, daysAgo: -2 }],
      },
      {
        correctWord: 'spaghetti',
        meaning: 'Any noodle, and once a shoelace.',
        hasPhoto: true,
        versions: [
          { childForm: 'getty', daysAgo: 315 },
          { childForm: 'sketti', daysAgo: 150 },
          { childForm: 'pasketti', daysAgo: 2 },
        ],
      },
      { correctWord: 'elephant', versions: [{ childForm: 'efalent', daysAgo: 200 }] },
      { correctWord: 'ambulance', versions: [{ childForm: 'ambliance', daysAgo: 75 }] },
      { correctWord: 'butterfly', versions: [{ childForm: 'flutterby', daysAgo: 40 }] },
      {
        correctWord: 'hamburger',
        versions: [{ childForm: 'hangaburger', daysAgo: 23, hasNoRecording: true }],
      },
      {
        correctWord: 'yellow',
        versions: [
          { childForm: 'yeyo', daysAgo: 14 },
          { childForm: 'lellow', daysAgo: 5 },
        ],
      },
      { correctWord: 'crocodile', versions: [{ childForm: 'crocky-dial', daysAgo: 7 }] },
      { correctWord: 'hippopotamus', versions: [{ childForm: 'hippo-pommus', daysAgo: 3 }] },
    ],
  },
  {
    name: 'Otto',
    color: 'orange',
    ageMonths: 14,
    words: [
      { correctWord: 'daddy', versions: [{ childForm: 'dada', daysAgo: 70 }] },
      { correctWord: 'ball', versions: [{ childForm: 'bah', daysAgo: 31 }] },
      { correctWord: 'duck', versions: [{ childForm: 'guck', daysAgo: 4 }] },
    ],
  },
];
