// Standard APIs that Hermes lacks. Entry points import this module first.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import 'intl-pluralrules';
