import { Fragment, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useColors, useIsMotionReduced } from '../../context/AppearanceContext';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_MS = 700;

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
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: SPACING.md }}>
      {shapes.map((shape, index) => (
        <Fragment key={index}>{SHAPES[shape]}</Fragment>
      ))}
    </Animated.View>
  );
}
