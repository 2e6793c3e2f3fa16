export interface WritingSample {
  language: string;
  direction: 'ltr' | 'rtl';
  /** A character's name. */
  name: string;
  location: string;
  /** Two words of dialogue. */
  words: readonly [string, string];
}

/** The five Indian languages and two right-to-left ones. None has letter case. */
export const WRITING_SAMPLES: readonly WritingSample[] = [
  {
    language: 'Tamil',
    direction: 'ltr',
    name: 'மீனா',
    location: 'கோவில்',
    words: ['கொஞ்சம்', 'பொறு'],
  },
  {
    language: 'Telugu',
    direction: 'ltr',
    name: 'లక్ష్మి',
    location: 'ఇల్లు',
    words: ['నేను', 'వస్తున్నాను'],
  },
  {
    language: 'Kannada',
    direction: 'ltr',
    name: 'ಕಾವ್ಯ',
    location: 'ಶಾಲೆ',
    words: ['ಸ್ವಲ್ಪ', 'ನಿಲ್ಲು'],
  },
  {
    language: 'Malayalam',
    direction: 'ltr',
    name: 'അപ്പു',
    location: 'വീട്',
    words: ['ഞാൻ', 'വരുന്നു'],
  },
  {
    language: 'Hindi',
    direction: 'ltr',
    name: 'किरण',
    location: 'बाज़ार',
    words: ['क्षमा', 'कीजिए'],
  },
  {
    language: 'Arabic',
    direction: 'rtl',
    name: 'ليلى',
    location: 'القطار',
    words: ['انتظر', 'قليلاً'],
  },
  {
    language: 'Hebrew',
    direction: 'rtl',
    name: 'דנה',
    location: 'רכבת',
    words: ['חכה', 'רגע'],
  },
];
