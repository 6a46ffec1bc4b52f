import { LIMITS } from '../../functions/domain/schemas';
import { withLanguage } from '../../functions/domain/translation';
import { describeDelivery } from '../../src/utils/deliveryPresentation';
import { compareReports } from '../../src/utils/reportComparison';
import { createContentFromReport, createDefaultContent } from '../../src/utils/reportContent';
import { formatChargeSubject } from '../../src/utils/requestPresentation';

const listRoomNames = ({ rooms }) => rooms.map(({ name }) => name);

test('a new report starts with rooms in the current language', () => {
  expect(listRoomNames(withLanguage('es', createDefaultContent))).toEqual([
    'Sala',
    'Cocina',
    'Dormitorio',
    'Baño',
    'Pasillo',
  ]);
});

test('a move-out report keeps the move-in report’s names after a change of language', () => {
  const moveIn = withLanguage('en', createDefaultContent);
  expect(withLanguage('es', () => createContentFromReport(moveIn))).toEqual(moveIn);
});

test('reports that started in different languages pair every entry', () => {
  const { rooms, meters, keys } = compareReports(
    withLanguage('en', createDefaultContent),
    withLanguage('es', createDefaultContent),
  );
  const pairs = [...rooms, ...rooms.flatMap(({ items }) => items), ...meters, ...keys];
  expect(pairs).toHaveLength(39);
  expect(pairs.filter(({ moveIn, moveOut }) => !moveIn || !moveOut)).toEqual([]);
});

test.each(['en', 'es'])(
  'in %s, the subject for a charge with a long label fits a title and keeps its date',
  (language) => {
    const charge = { label: 'x'.repeat(200), dueDate: '2026-12-13', invalidFields: [] };
    const subject = withLanguage(language, () => formatChargeSubject(charge));
    expect(subject).toHaveLength(LIMITS.titleLength);
    expect(subject).toContain('13');
  },
);

test('an outbox state follows the language', () => {
  expect(withLanguage('es', () => describeDelivery('request-limit-reached'))).toEqual({
    label: 'Aún sin enviar',
    detail: expect.any(String),
    needsAttention: true,
  });
});
