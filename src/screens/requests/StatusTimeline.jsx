import { useState } from 'react';
import { View } from 'react-native';
import { getRequestStatusLabel, REQUEST_STAGES } from '../../../functions/domain/requests';
import { Icon, Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { useHomeClock, useNow } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';

const DOT_SIZE = 26;
const CURRENT_STAGE_ICONS = { scheduled: 'calendar', in_progress: 'construct', cancelled: 'close' };

function listStages(request, now, clock) {
  const statuses = request.status === 'cancelled' ? ['reported', 'cancelled'] : REQUEST_STAGES;
  const currentIndex = Math.max(0, statuses.indexOf(request.status));
  const times = { ...request.statusTimes, reported: request.createdAt };
  return statuses.map((status, index) => ({
    label: getRequestStatusLabel(status),
    date: index <= currentIndex && times[status] ? formatDay(times[status], now, clock) : '',
    icon: (index === currentIndex && CURRENT_STAGE_ICONS[status]) || 'checkmark',
    isReached: index <= currentIndex,
    isPassed: index < currentIndex,
    isLast: index === statuses.length - 1,
  }));
}

function Stage({ label, date, icon, isReached, isPassed, isLast, isVertical }) {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      aria-label={`${label}, ${isReached ? date || 'done' : 'not yet'}`}
      style={isVertical ? styles.verticalStage : styles.horizontalStage}
    >
      {!isLast && (
        <View
          style={[isVertical ? styles.verticalLine : styles.horizontalLine, isPassed && styles.reached]}
        />
      )}
      <View style={[styles.dot, isReached && styles.reached]}>
        {isReached && <Icon name={icon} size={15} color="onAccent" />}
      </View>
      <Text
        variant="caption"
        color={isReached ? 'text' : 'textSecondary'}
        style={isVertical && styles.verticalLabel}
      >
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.date}>
        {date}
      </Text>
    </View>
  );
}

/** Runs across the card, and turns vertical when its widest label does not fit a fifth of the width. */
export function StatusTimeline({ request }) {
  const styles = useStyles(buildStyles);
  const stages = listStages(request, useNow(), useHomeClock());
  const [width, setWidth] = useState(Infinity);
  const [labelWidth, setLabelWidth] = useState(0);
  const isVertical = labelWidth > width / stages.length;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.timeline}>
      <Text
        aria-hidden
        variant="caption"
        onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
        style={styles.measuredLabel}
      >
        {getRequestStatusLabel('in_progress')}
      </Text>
      <View style={isVertical ? styles.verticalStages : styles.horizontalStages}>
        {stages.map((stage) => (
          <Stage key={stage.label} {...stage} isVertical={isVertical} />
        ))}
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  timeline: { marginHorizontal: -SPACING.sm },
  measuredLabel: { position: 'absolute', opacity: 0 },
  horizontalStages: { flexDirection: 'row' },
  verticalStages: { marginHorizontal: SPACING.sm, gap: SPACING.sm },
  horizontalStage: { flex: 1, alignItems: 'center', gap: 3 },
  verticalStage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  horizontalLine: {
    position: 'absolute',
    top: DOT_SIZE / 2 - 1,
    left: '50%',
    width: '100%',
    height: 2,
    backgroundColor: colors.border,
  },
  verticalLine: {
    position: 'absolute',
    top: '50%',
    left: DOT_SIZE / 2 - 1,
    width: 2,
    height: '130%',
    backgroundColor: colors.border,
  },
  verticalLabel: { flexGrow: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
  date: { paddingHorizontal: SPACING.xs, fontWeight: '400', textAlign: 'center' },
});
