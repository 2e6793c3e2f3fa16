export const languages = {
  title: 'Languages and keyboard',
  intro:
    'Write in any language with your phone’s own keyboards. For five Indian languages you can also type in English letters, and Sceneway converts each word. It works offline.',
  names: {
    en: 'English',
    ta: 'Tamil',
    te: 'Telugu',
    kn: 'Kannada',
    ml: 'Malayalam',
    hi: 'Hindi',
  },
  phonetic: {
    title: 'Phonetic typing',
    example: '{{latin}} → {{word}}',
    footerOne:
      'Above the keyboard, tap {{letter}} to switch between {{language}} and English letters.',
    footerMany:
      'Above the keyboard, tap {{letter}} to switch to English letters and back. Hold it for your next language.',
  },
  scope: {
    title: 'Use it for',
    dialogue: 'Dialogue only',
    dialogueNote: 'Headings, action and names stay in English letters',
    everything: 'Everything',
    everythingNote: 'INT., EXT. and transitions stay as you type them',
  },
  guide: {
    title: 'Spelling guide',
    language: 'Language of the guide',
    tryLabel: 'Try a word',
    tryHint: 'Spell it the way it sounds. Capitals make no difference.',
    noCandidates: 'Only the letters a to z are converted.',
    candidates: 'Suggestions',
    topics: {
      everyday: 'Spell as you would in a chat',
      longVowels: 'Double a vowel to make it long',
      doubleLetters: 'Double a consonant that you stress',
      nasals: 'Write nasal sounds with n or m',
      ownSounds: 'Sounds that English lacks',
    },
    footer:
      'Space, Enter or punctuation takes the first suggestion. Backspace straight afterwards brings back what you typed.',
  },
  choices: {
    title: 'Learned words',
    forget: 'Forget learned words',
    count_one: '{{count}} word that you picked comes first',
    count_other: '{{count}} words that you picked come first',
    none: 'No learned words yet',
    noneNote: 'A suggestion that you tap comes first next time',
    confirmTitle: 'Forget learned words?',
    confirmMessage:
      'Suggestions go back to their original order. Your scripts don’t change.',
    confirm: 'Forget',
  },
  systemKeyboard: {
    title: 'Add a system keyboard',
    ios: {
      open: 'Open Settings, then General, Keyboard and Keyboards.',
      add: 'Tap Add New Keyboard and choose your language.',
      change: 'While you write, tap the globe key to change keyboards.',
    },
    android: {
      open: 'Open Settings, then System, Keyboard and On-screen keyboard.',
      add: 'Choose your keyboard, then Languages and Add keyboard.',
      change: 'While you write, hold the space bar to change languages.',
    },
    footer:
      'Any language works, including right-to-left ones such as Arabic and Hebrew. Menu names differ a little between phones.',
  },
  toggle: {
    label: '{{language}} typing',
    hint: 'Hold for your next language',
    dialogueOnly: '{{language}} typing is on for dialogue.',
    useEverywhere: 'Use everywhere',
  },
  loadFailed:
    'Couldn’t load the {{language}} word list, so words stay as you type them. Turn it on again to retry.',
} as const;
