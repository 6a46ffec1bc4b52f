import { enUS } from 'date-fns/locale/en-US';

// The source holds each English text in its plural form, so this catalogue lists only the singular forms.
const messages = {
  'You have {{count}} unsent items_one': 'You have {{count}} unsent item',
  '{{count}} days left_one': '{{count}} day left',
  '{{count}} days_one': '{{count}} day',
  '{{count}} months left_one': '{{count}} month left',
  '{{count}} recovery codes left_one': '{{count}} recovery code left',
};

export default { name: 'English', intlLocale: 'en-US', dateLocale: enUS, messages };
