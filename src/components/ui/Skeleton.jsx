import { Fragment } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { t } from '../../../functions/domain/translation';
import { useColors, useIsMotionReduced } from '../../context/AppearanceContext';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_STYLE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function PlaceholderBlock({ width, height = 12, borderRadius = 6 }) {
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().border }} />;
}

const SHAPES = {
  balance: <PlaceholderBlock width="100%" height={168} borderRadius={RADII.large} />,
  heading: <PlaceholderBlock width={110} />,
  page: <PlaceholderBlock width="100%" height={360} borderRadius={RADII.card} />,
  bubble: <PlaceholderBlock width="64%" height={56} borderRadius={RADII.large} />,
  row: (
    <Card>
      <Row>
        <PlaceholderBlock width={SIZES.iconTile} height={SIZES.iconTile} borderRadius={RADII.tile} />
        <Column gap="sm" isFlexible>
          <PlaceholderBlock width="70%" />
          <PlaceholderBlock width="45%" height={10} />
        </Column>
      </Row>
    </Card>
  ),
};

/** `shapes` lists the screen's parts from top to bottom: `balance`, `heading`, `page`, `bubble` or `row`. */
export function Skeleton({ shapes = ['row', 'row', 'row', 'row'] }) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('Loading')}
      style={[{ gap: SPACING.md }, !isMotionReduced && PULSE_STYLE]}
    >
      {shapes.map((shape, index) => (
        <Fragment key={index}>{SHAPES[shape]}</Fragment>
      ))}
    </Animated.View>
  );
}
