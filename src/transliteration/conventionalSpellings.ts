import { LANGUAGE_CODES, type LanguageCode } from './languages';

/**
 * English words of everyday speech, which writers type in their English
 * spelling. The values are in the order of `LANGUAGE_CODES`.
 */
const LOANWORDS: Record<string, string> = {
  aunty: 'ஆன்ட்டி ఆంటీ ಆಂಟಿ ആന്റി आंटी',
  bike: 'பைக் బైక్ ಬೈಕ್ ബൈക്ക് बाइक',
  bus: 'பஸ் బస్ ಬಸ್ ബസ് बस',
  bye: 'பை బై ಬೈ ബൈ बाय',
  call: 'கால் కాల్ ಕಾಲ್ കോൾ कॉल',
  car: 'கார் కార్ ಕಾರ್ കാർ कार',
  case: 'கேஸ் కేస్ ಕೇಸ್ കേസ് केस',
  cinema: 'சினிமா సినిమా ಸಿನಿಮಾ സിനിമ सिनेमा',
  coffee: 'காபி కాఫీ ಕಾಫಿ കോഫി कॉफ़ी',
  college: 'காலேஜ் కాలేజ్ ಕಾಲೇಜ್ കോളേജ് कॉलेज',
  doctor: 'டாக்டர் డాక్టర్ ಡಾಕ್ಟರ್ ഡോക്ടർ डॉक्टर',
  friend: 'ஃப்ரெண்ட் ఫ్రెండ్ ಫ್ರೆಂಡ್ ഫ്രണ്ട് फ्रेंड',
  hello: 'ஹலோ హలో ಹಲೋ ഹലോ हैलो',
  hospital: 'ஹாஸ்பிடல் హాస్పిటల్ ಹಾಸ್ಪಿಟಲ್ ഹോസ്പിറ്റൽ हॉस्पिटल',
  hotel: 'ஹோட்டல் హోటల్ ಹೋಟೆಲ್ ഹോട്ടൽ होटल',
  inspector: 'இன்ஸ்பெக்டர் ఇన్స్పెక్టర్ ಇನ್ಸ್ಪೆಕ್ಟರ್ ഇൻസ്പെക്ടർ इंस्पेक्टर',
  love: 'லவ் లవ్ ಲವ್ ലവ് लव',
  madam: 'மேடம் మేడం ಮೇಡಂ മാഡം मैडम',
  message: 'மெசேஜ் మెసేజ్ ಮೆಸೇಜ್ മെസേജ് मैसेज',
  mobile: 'மொபைல் మొబైల్ ಮೊಬೈಲ್ മൊബൈൽ मोबाइल',
  office: 'ஆபீஸ் ఆఫీస్ ಆಫೀಸ್ ഓഫീസ് ऑफ़िस',
  ok: 'ஓகே ఓకే ಓಕೆ ഓക്കെ ओके',
  okay: 'ஓகே ఓకే ಓಕೆ ഓക്കെ ओके',
  phone: 'போன் ఫోన్ ಫೋನ್ ഫോൺ फ़ोन',
  please: 'ப்ளீஸ் ప్లీజ్ ಪ್ಲೀಸ್ പ്ലീസ് प्लीज़',
  police: 'போலீஸ் పోలీస్ ಪೊಲೀಸ್ പോലീസ് पुलिस',
  problem: 'ப்ராப்ளம் ప్రాబ్లం ಪ್ರಾಬ್ಲಂ പ്രോബ്ലം प्रॉब्लम',
  ready: 'ரெடி రెడీ ರೆಡಿ റെഡി रेडी',
  room: 'ரூம் రూమ్ ರೂಮ್ റൂം रूम',
  school: 'ஸ்கூல் స్కూల్ ಸ್ಕೂಲ್ സ്കൂൾ स्कूल',
  sir: 'சார் సార్ ಸರ್ സാർ सर',
  sorry: 'சாரி సారీ ಸಾರಿ സോറി सॉरी',
  station: 'ஸ்டேஷன் స్టేషన్ ಸ್ಟೇಷನ್ സ്റ്റേഷൻ स्टेशन',
  super: 'சூப்பர் సూపర్ ಸೂಪರ್ സൂപ്പർ सुपर',
  tea: 'டீ టీ ಟೀ ടീ टी',
  thanks: 'தேங்க்ஸ் థాంక్స్ ಥ್ಯಾಂಕ್ಸ್ താങ്ക്സ് थैंक्स',
  ticket: 'டிக்கெட் టికెట్ ಟಿಕೆಟ್ ടിക്കറ്റ് टिकट',
  time: 'டைம் టైమ్ ಟೈಮ್ ടൈം टाइम',
  train: 'ட்ரெயின் ట్రైన్ ಟ್ರೈನ್ ട്രെയിൻ ट्रेन',
  uncle: 'அங்கிள் అంకుల్ ಅಂಕಲ್ അങ്കിൾ अंकल',
};

/** Chat spellings that leave out sounds, or that the rules read as another word. */
const CHAT_SPELLINGS: Partial<Record<LanguageCode, Record<string, string>>> = {
  ta: { ennaku: 'எனக்கு', yen: 'ஏன்' },
  ml: { nair: 'നായർ' },
  hi: {
    h: 'है',
    kon: 'कौन',
    kyu: 'क्यों',
    kyuki: 'क्योंकि',
    m: 'मैं',
    maine: 'मैंने',
    mene: 'मैंने',
    or: 'और',
    yr: 'यार',
  },
};

/** Returns the words that convention, not sound, gives to Latin spellings. */
export function getConventionalSpellings(
  language: LanguageCode,
): ReadonlyMap<string, string> {
  const languageIndex = LANGUAGE_CODES.indexOf(language);
  const spellings = new Map(Object.entries(CHAT_SPELLINGS[language] ?? {}));
  for (const [latin, words] of Object.entries(LOANWORDS)) {
    spellings.set(latin, words.split(' ')[languageIndex]);
  }
  return spellings;
}
