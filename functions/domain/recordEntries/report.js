import * as v from 'valibot';
import { ITEM_CONDITIONS, REPORT_KINDS } from '../conditionReports.js';
import { createListSchema, id, instant, integer, text } from '../recordFields.js';

const createNamedListSchema = (entries) => createListSchema(v.object({ id: text, name: text, ...entries }));

const photos = createListSchema(v.object({ id: text, fileUrl: text, width: integer, height: integer }));

export const REPORT_ENTRIES = {
  conditionReports: {
    tenancyId: id,
    kind: v.fallback(v.picklist(REPORT_KINDS), 'move_in'),
    rooms: createNamedListSchema({
      items: createNamedListSchema({
        condition: v.fallback(v.picklist(ITEM_CONDITIONS), null),
        note: text,
        photos,
      }),
    }),
    meters: createNamedListSchema({ reading: text, photos }),
    keys: createNamedListSchema({ count: integer }),
    createdAt: instant,
  },
};
