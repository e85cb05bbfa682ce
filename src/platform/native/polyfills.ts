// Hermes has neither crypto.getRandomValues nor the Intl.PluralRules that i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';
