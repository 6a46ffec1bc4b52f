import { enUS } from 'date-fns/locale/en-US';

// The source holds each English text in its plural form, so this catalogue lists only the singular forms.
const messages = {
  '{{count}} days_one': '{{count}} day',
};

export default { name: 'English', intlLocale: 'en-US', dateLocale: enUS, messages };
