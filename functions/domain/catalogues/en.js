import { enUS } from 'date-fns/locale/en-US';

// The source holds each English text in its plural form, so this catalogue lists only the singular forms.
const messages = {
  'Autopay will pay these late_one': 'Autopay will pay this late',
  'Autopay won’t pay these until {{date}}_one': 'Autopay won’t pay this until {{date}}',
  'Autopay won’t pay these_one': 'Autopay won’t pay this',
  'Not counting {{count}} charges with an error_one': 'Not counting {{count}} charge with an error',
  'You have {{count}} unsent items_one': 'You have {{count}} unsent item',
  'Your landlord needs to fix {{charges}}. Until then, the balance leaves out anything unpaid on them._one': 'Your landlord needs to fix {{charges}}. Until then, the balance leaves out anything unpaid on it.',
  '{{charges}} are left out, and still yours to pay._one': '{{charges}} is left out, and still yours to pay.',
  '{{charges}} are still due._one': '{{charges}} is still due.',
  '{{charges}} are still yours to pay._one': '{{charges}} is still yours to pay.',
  '{{charges}} would be paid {{date}}, up to {{delay}} late._one': '{{charges}} would be paid {{date}}, {{delay}} late.',
  '{{count}} days left_one': '{{count}} day left',
  '{{count}} days, still open_one': '{{count}} day, still open',
  '{{count}} days_one': '{{count}} day',
  '{{count}} items will be sent as not checked._one': '{{count}} item will be sent as not checked.',
  '{{count}} keys_one': '{{count}} key',
  '{{count}} meters_one': '{{count}} meter',
  '{{count}} months left out of this count: the payment date isn’t known, or credit covered the rent._one': '{{count}} month left out of this count: the payment date isn’t known, or credit covered the rent.',
  '{{count}} months left_one': '{{count}} month left',
  '{{count}} more_one': '{{count}} more',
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
