import { enUS } from 'date-fns/locale/en-US';

// The source holds each English text in its plural form, so this catalogue lists only the singular forms.
const messages = {
  'You have {{count}} unsent items_one': 'You have {{count}} unsent item',
  '{{count}} days left_one': '{{count}} day left',
  '{{count}} days, still open_one': '{{count}} day, still open',
  '{{count}} days_one': '{{count}} day',
  '{{count}} items will be sent as not checked._one': '{{count}} item will be sent as not checked.',
  '{{count}} keys_one': '{{count}} key',
  '{{count}} meters_one': '{{count}} meter',
  '{{count}} months left_one': '{{count}} month left',
  '{{count}} new messages_one': '{{count}} new message',
  '{{count}} new_messages_one': '{{count}} new',
  '{{count}} photos could not be retrieved._one': '{{count}} photo could not be retrieved.',
  '{{count}} photos_one': '{{count}} photo',
  '{{count}} problems_one': '{{count}} problem',
  '{{count}} recovery codes left_one': '{{count}} recovery code left',
  '{{count}}+ new_one': '{{count}}+ new',
  '{{doneCount}} of {{count}} rooms done_one': '{{doneCount}} of {{count}} room done',
  '{{uploadedCount}} of {{count}} photos uploaded_one': '{{uploadedCount}} of {{count}} photo uploaded',
};

export default { name: 'English', intlLocale: 'en-US', dateLocale: enUS, messages };
