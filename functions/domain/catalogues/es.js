import { es } from 'date-fns/locale/es';

// Model-translated, with no review by a native speaker. docs/translation.md has the terms and the form of address.
const messages = {
  'EEE, MMM d': 'EEE d MMM',
  "EEE, MMM d 'at' h:mm a": 'EEE d MMM, h:mm a',
  'MMM d': 'd MMM',
  'MMM d, yyyy': 'd MMM yyyy',
  '{{count}} days': '{{count}} días',
  '{{count}} days_one': '{{count}} día',
};

export default { name: 'Español', intlLocale: 'es-US', dateLocale: es, messages };
