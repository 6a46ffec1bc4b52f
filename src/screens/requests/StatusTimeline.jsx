import { useState } from 'react';
import { View } from 'react-native';
import { getRequestStatusLabel, REQUEST_STAGES } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { Icon, Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';

const DOT_SIZE = 24;
const LABEL_GAP = 6;
const CURRENT_STAGE_ICONS = { scheduled: 'calendar', in_progress: 'construct', cancelled: 'close' };

const getStateLabels = () => ({
  done: t('done', { context: 'stage' }),
  skipped: t('skipped', { context: 'stage' }),
  current: t('current stage'),
  pending: t('not yet'),
});

/** An earlier stage was skipped if `statusTimes` has no entry for it. Every request starts as reported. */
function listStages({ status: currentStatus, statusTimes }) {
  const statuses = currentStatus === 'cancelled' ? ['reported', 'cancelled'] : REQUEST_STAGES;
  const currentIndex = Math.max(0, statuses.indexOf(currentStatus));
  function getState(status, index) {
    if (index > currentIndex) return 'pending';
    if (index === currentIndex) return 'current';
    return index === 0 || statusTimes[status] ? 'done' : 'skipped';
  }
  return statuses.map((status, index) => ({
    status,
    label: getRequestStatusLabel(status),
    state: getState(status, index),
    isFirst: index === 0,
    isLast: index === statuses.length - 1,
  }));
}

function StageDot({ status, state }) {
  const styles = useStyles(buildStyles);
  if (state === 'pending') return <View style={styles.dot} />;
  if (state === 'skipped') {
    return (
      <View style={[styles.dot, styles.skippedDot]}>
        <Icon name="remove" size={14} color="textSecondary" />
      </View>
    );
  }
  const icon = (state === 'current' && CURRENT_STAGE_ICONS[status]) || 'checkmark';
  return (
    <View style={[styles.dot, styles.reached]}>
      <Icon name={icon} size={14} color="onAccent" />
    </View>
  );
}

function Stage({ status, label, state, isFirst, isLast, isVertical }) {
  const styles = useStyles(buildStyles);
  const lineStyle = isVertical ? styles.verticalLine : styles.horizontalLine;
  const isPassed = state === 'done' || state === 'skipped';
  const isReached = state === 'done' || state === 'current';
  return (
    <View
      accessible
      aria-label={`${label}, ${getStateLabels()[state]}`}
      style={isVertical ? styles.verticalStage : styles.horizontalStage}
    >
      <View style={isVertical ? styles.verticalTrack : styles.horizontalTrack}>
        <View style={[lineStyle, state !== 'pending' && styles.reached, isFirst && styles.invisible]} />
        <StageDot status={status} state={state} />
        <View style={[lineStyle, isPassed && styles.reached, isLast && styles.invisible]} />
      </View>
      <Text variant="caption" color={isReached ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      {state === 'skipped' && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('Skipped', { context: 'stage' })}
        </Text>
      )}
    </View>
  );
}

/** Runs across the card, and turns vertical when the labels and their gaps do not fit its width. */
export function StatusTimeline({ request }) {
  const styles = useStyles(buildStyles);
  const stages = listStages(request);
  const [width, setWidth] = useState(Infinity);
  const [labelsWidth, setLabelsWidth] = useState(0);
  const isVertical = labelsWidth + stages.length * LABEL_GAP > width;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.timeline}>
      <Text
        aria-hidden
        variant="caption"
        numberOfLines={1}
        onLayout={({ nativeEvent }) => setLabelsWidth(nativeEvent.layout.width)}
        style={styles.measuredLabels}
      >
        {stages.map(({ label }) => label).join('')}
      </Text>
      <View style={isVertical ? styles.verticalStages : styles.horizontalStages}>
        {stages.map((stage) => (
          <Stage key={stage.status} {...stage} isVertical={isVertical} />
        ))}
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  timeline: { marginHorizontal: -SPACING.sm },
  measuredLabels: { position: 'absolute', opacity: 0 },
  horizontalStages: { flexDirection: 'row' },
  verticalStages: { marginHorizontal: SPACING.sm },
  horizontalStage: { flexGrow: 1, alignItems: 'center' },
  verticalStage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  horizontalTrack: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
  },
  verticalTrack: { alignSelf: 'stretch', alignItems: 'center' },
  horizontalLine: { flex: 1, height: 2, backgroundColor: colors.border },
  verticalLine: { flexGrow: 1, width: 2, minHeight: 2, backgroundColor: colors.border },
  invisible: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  skippedDot: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.card },
  reached: { backgroundColor: colors.accent },
  label: { paddingHorizontal: LABEL_GAP / 2 },
  note: { fontWeight: '400' },
});
