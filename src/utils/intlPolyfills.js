// Hermes has none of these three. The ListFormat polyfill needs Intl.Locale, and the list patterns of each catalogue.
import 'intl-pluralrules';
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-listformat/polyfill-force';
import '@formatjs/intl-listformat/locale-data/en';
import '@formatjs/intl-listformat/locale-data/es';
