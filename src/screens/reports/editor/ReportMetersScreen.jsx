import { REPORT_LIMITS } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { RowGroup, SectionHeading, TextField } from '../../../components/ui';
import { createKey, createMeter, getKeyCountError, getReadingError } from '../../../utils/reportContent';
import { createEntryActions, EntryCard } from './EntryCard';
import { EntryPhotos } from './EntryPhotos';
import { AddRow } from './NameSheet';
import { SectionScreen } from './SectionScreen';
import { useReportDraft } from './useReportDraft';

function MeterCard({ draft, meter }) {
  const actions = createEntryActions(draft, meter, ({ meters }, updateMeters) => ({
    meters: updateMeters(meters),
  }));
  const moveInReading = draft.moveInReport?.meters.find(({ id }) => id === meter.id)?.reading;
  return (
    <EntryCard entry={meter} actions={actions}>
      <TextField
        label={t('Reading')}
        aria-label={t('Reading for {{name}}', { name: meter.name })}
        keyboardType="decimal-pad"
        value={meter.reading}
        hint={moveInReading && t('At move-in: {{finding}}', { finding: moveInReading })}
        error={getReadingError(meter)}
        onChangeText={(reading) => actions.updateEntry({ reading })}
      />
      <EntryPhotos draft={draft} entry={meter} />
    </EntryCard>
  );
}

function KeyCard({ draft, entry }) {
  const actions = createEntryActions(draft, entry, ({ keys }, updateKeys) => ({ keys: updateKeys(keys) }));
  const moveInKey = draft.moveInReport?.keys.find(({ id }) => id === entry.id);
  return (
    <EntryCard entry={entry} actions={actions}>
      <TextField
        label={t('Number of keys')}
        aria-label={t('Number of keys for {{name}}', { name: entry.name })}
        keyboardType="number-pad"
        value={entry.count}
        hint={moveInKey && t('At move-in: {{finding}}', { finding: moveInKey.count })}
        error={getKeyCountError(entry)}
        onChangeText={(count) => actions.updateEntry({ count })}
      />
    </EntryCard>
  );
}

export default function ReportMetersScreen({ route }) {
  const { kind } = route.params;
  const draft = useReportDraft(kind);
  const { meters, keys } = draft.content;
  return (
    <SectionScreen kind={kind} draftKey={draft.draftKey} title={t('Meters and keys')}>
      <SectionHeading title={t('Meters')} />
      {meters.map((meter) => (
        <MeterCard key={meter.id} draft={draft} meter={meter} />
      ))}
      <RowGroup>
        <AddRow
          title={t('Add a meter')}
          isFull={meters.length >= REPORT_LIMITS.meterCount}
          limitCode="too-many-meters"
          onAdd={(entry) => draft.updateContent(() => ({ meters: [...meters, createMeter(entry)] }))}
        />
      </RowGroup>
      <SectionHeading title={t('Keys')} />
      {keys.map((entry) => (
        <KeyCard key={entry.id} draft={draft} entry={entry} />
      ))}
      <RowGroup>
        <AddRow
          title={t('Add a key')}
          isFull={keys.length >= REPORT_LIMITS.keyCount}
          limitCode="too-many-keys"
          onAdd={(entry) => draft.updateContent(() => ({ keys: [...keys, createKey(entry)] }))}
        />
      </RowGroup>
    </SectionScreen>
  );
}
