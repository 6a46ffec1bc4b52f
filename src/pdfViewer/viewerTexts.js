import { t } from '../../functions/domain/translation.js';

/** Returns the texts of the viewer page, which has no catalogue. The page fills `{{pageNumber}}`. */
export const getViewerTexts = () => ({
  unreadableText: t('The text of this page can’t be read aloud.'),
  pageError: t('Page {{pageNumber}} can’t be shown. Share this file to open it in another app.', {
    pageNumber: '{{pageNumber}}',
  }),
});
