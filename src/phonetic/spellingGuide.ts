import type { LanguageCode } from '../transliteration/languages';

export type SpellingTopic =
  'everyday' | 'longVowels' | 'doubleLetters' | 'nasals' | 'ownSounds';

export interface SpellingTip {
  topic: SpellingTopic;
  /** Pairs of what the writer types and its first candidate. */
  examples: ReadonlyArray<readonly [latin: string, word: string]>;
}

export const SPELLING_GUIDE: Record<LanguageCode, readonly SpellingTip[]> = {
  ta: [
    {
      topic: 'everyday',
      examples: [
        ['vanakkam', 'வணக்கம்'],
        ['nandri', 'நன்றி'],
      ],
    },
    {
      topic: 'longVowels',
      examples: [
        ['maram', 'மரம்'],
        ['maasam', 'மாசம்'],
      ],
    },
    {
      topic: 'doubleLetters',
      examples: [
        ['pakkam', 'பக்கம்'],
        ['muttai', 'முட்டை'],
      ],
    },
    {
      topic: 'nasals',
      examples: [
        ['thangam', 'தங்கம்'],
        ['konjam', 'கொஞ்சம்'],
      ],
    },
    {
      topic: 'ownSounds',
      examples: [
        ['mazhai', 'மழை'],
        ['kaatru', 'காற்று'],
      ],
    },
  ],
  te: [
    {
      topic: 'everyday',
      examples: [
        ['nenu', 'నేను'],
        ['namaskaram', 'నమస్కారం'],
      ],
    },
    {
      topic: 'longVowels',
      examples: [
        ['pani', 'పని'],
        ['paalu', 'పాలు'],
      ],
    },
    {
      topic: 'doubleLetters',
      examples: [
        ['akka', 'అక్క'],
        ['cheppu', 'చెప్పు'],
      ],
    },
    {
      topic: 'nasals',
      examples: [
        ['andam', 'అందం'],
        ['manchi', 'మంచి'],
      ],
    },
    {
      topic: 'ownSounds',
      examples: [
        ['krushi', 'కృషి'],
        ['gnaanam', 'జ్ఞానం'],
      ],
    },
  ],
  kn: [
    {
      topic: 'everyday',
      examples: [
        ['namaskara', 'ನಮಸ್ಕಾರ'],
        ['nanu', 'ನಾನು'],
      ],
    },
    {
      topic: 'longVowels',
      examples: [
        ['mara', 'ಮರ'],
        ['maatu', 'ಮಾತು'],
      ],
    },
    {
      topic: 'doubleLetters',
      examples: [
        ['akka', 'ಅಕ್ಕ'],
        ['kannada', 'ಕನ್ನಡ'],
      ],
    },
    {
      topic: 'nasals',
      examples: [
        ['ondu', 'ಒಂದು'],
        ['tumba', 'ತುಂಬಾ'],
      ],
    },
    {
      topic: 'ownSounds',
      examples: [
        ['krushi', 'ಕೃಷಿ'],
        ['jnaana', 'ಜ್ಞಾನ'],
      ],
    },
  ],
  ml: [
    {
      topic: 'everyday',
      examples: [
        ['malayalam', 'മലയാളം'],
        ['ente', 'എന്റെ'],
      ],
    },
    {
      topic: 'longVowels',
      examples: [
        ['mala', 'മല'],
        ['maala', 'മാല'],
      ],
    },
    {
      topic: 'doubleLetters',
      examples: [
        ['amma', 'അമ്മ'],
        ['kutti', 'കുട്ടി'],
      ],
    },
    {
      topic: 'nasals',
      examples: [
        ['njan', 'ഞാൻ'],
        ['ningal', 'നിങ്ങൾ'],
      ],
    },
    {
      topic: 'ownSounds',
      examples: [
        ['mazha', 'മഴ'],
        ['veedu', 'വീട്'],
      ],
    },
  ],
  hi: [
    {
      topic: 'everyday',
      examples: [
        ['kya', 'क्या'],
        ['namaste', 'नमस्ते'],
      ],
    },
    {
      topic: 'longVowels',
      examples: [
        ['kam', 'कम'],
        ['kaam', 'काम'],
      ],
    },
    {
      topic: 'doubleLetters',
      examples: [
        ['pakka', 'पक्का'],
        ['dilli', 'दिल्ली'],
      ],
    },
    {
      topic: 'nasals',
      examples: [
        ['haan', 'हाँ'],
        ['nahin', 'नहीं'],
      ],
    },
    {
      topic: 'ownSounds',
      examples: [
        ['ladki', 'लड़की'],
        ['zindagi', 'ज़िंदगी'],
      ],
    },
  ],
};
