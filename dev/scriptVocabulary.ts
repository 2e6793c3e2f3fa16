/** The phrases that `generateScript` combines. */
export interface Vocabulary {
  title: string;
  /** How many elements fill one US Letter page, on average. */
  elementsPerPage: number;
  names: readonly string[];
  locations: readonly string[];
  times: readonly string[];
  subjects: readonly string[];
  predicates: readonly string[];
  parentheticals: readonly string[];
  openings: readonly string[];
  statements: readonly string[];
}

function splitPhrases(text: string): string[] {
  return text.trim().split(/\s*\|\s*/);
}

const english: Vocabulary = {
  title: 'The Salt Year',
  elementsPerPage: 14,
  names: splitPhrases(
    'NILA | RAVI | ANU | KIRAN | DEVI | FERRYMAN | INSPECTOR | MRS. PAUL',
  ),
  locations: splitPhrases(`
    BOATHOUSE | SALT PANS | RICE MILL | FERRY LANDING | NILA'S KITCHEN |
    POST OFFICE | COAST ROAD | LIGHTHOUSE | SCHOOL YARD | FISH MARKET |
    RECORDS ROOM | BUS SHELTER | ROOFTOP | CLINIC | TEA STALL | SEA WALL`),
  times: splitPhrases('DAY | DAY | DAY | NIGHT | NIGHT | DAWN | CONTINUOUS'),
  subjects: splitPhrases(`
    Nila | Ravi | Anu | Kiran | The ferryman | A boy with a kite |
    The inspector | An old woman | Someone in a wet coat | The night clerk`),
  predicates: splitPhrases(`
    counts the coins a second time. | waits for the kettle. |
    drags a crate across the floor and sits on it. | says nothing. |
    folds the letter into a very small square. | looks out at the tide. |
    tries the door, then the window. | wipes the salt from a ledger. |
    stops under the only lamp that still works. | is *almost* smiling. |
    follows the tyre marks down to the water. | pockets the brass key.`),
  parentheticals: splitPhrases(
    'softly | not looking up | a beat | to the room | already leaving',
  ),
  openings: splitPhrases(`
    Listen. | No. | All right. | You promised. | Don't start. | Since when? |
    I know. | Sit down. | Look at me. | That's not what I asked.`),
  statements: splitPhrases(`
    The boat leaves on Friday, with or without us. | Who else has a key? |
    I kept every receipt for eleven years. | It was raining then, too. |
    Nobody sells land in the middle of a harvest. | Tell me the rest. |
    Your mother would have counted it twice. | We can still turn around. |
    If the wall holds tonight, it will hold until June. | I never signed it. |
    He left his shoes by the door, as if he meant to come back.`),
};

const tamil: Vocabulary = {
  title: 'மழைக்காலம்',
  elementsPerPage: 11.8,
  names: splitPhrases('@நிலா | @ரவி | @அனு | @கிரண் | @தேவி | @படகோட்டி'),
  locations: splitPhrases(`
    படகுத்துறை | உப்பளம் | அரிசி ஆலை | சமையலறை | அஞ்சலகம் | கடற்கரைச் சாலை |
    கலங்கரை விளக்கம் | பள்ளிக்கூடம் | மீன் சந்தை | மொட்டை மாடி`),
  times: splitPhrases('பகல் | பகல் | இரவு | இரவு | காலை | மாலை'),
  subjects: splitPhrases(
    'நிலா | ரவி | அனு | கிரண் | படகோட்டி | ஒரு முதியவர் | காவலர்',
  ),
  predicates: splitPhrases(`
    காசுகளை மீண்டும் எண்ணுகிறார். | கதவைத் திறந்து வெளியே பார்க்கிறார். |
    கடிதத்தைச் சிறியதாக மடிக்கிறார். | எதுவும் பேசாமல் நிற்கிறார். |
    விளக்கை அணைத்துவிட்டுக் காத்திருக்கிறார். | கடலை நோக்கி நடக்கிறார். |
    பழைய கணக்குப் புத்தகத்தைப் புரட்டுகிறார். | சாவியை எடுத்துக்கொள்கிறார்.`),
  parentheticals: splitPhrases('மெதுவாக | சிரித்தபடி | கோபத்துடன்'),
  openings: splitPhrases(
    'கேள். | இல்லை. | சரி. | எனக்குத் தெரியும். | உட்கார். | எப்போதிலிருந்து?',
  ),
  statements: splitPhrases(`
    படகு வெள்ளிக்கிழமை புறப்படும். | வேறு யாரிடம் சாவி இருக்கிறது? |
    அன்றும் மழை பெய்துகொண்டிருந்தது. | நான் அதில் கையெழுத்துப் போடவில்லை. |
    அறுவடை நேரத்தில் யாரும் நிலத்தை விற்க மாட்டார்கள். | மீதியையும் சொல். |
    நாம் இப்போதும் திரும்பிப் போகலாம்.`),
};

export const vocabularies = { en: english, ta: tamil };
