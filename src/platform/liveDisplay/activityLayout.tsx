import {
  Circle,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { ActivityProps } from './activityProps';

/**
 * The build turns this function into a string that the widget extension runs on its own. It can
 * use its arguments and @expo/ui, and nothing else from outside its body.
 */
export function activityLayout(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const face = environment.isStale ? props.stale : props.fresh;
  const flood =
    environment.colorScheme === 'dark' || environment.isLuminanceReduced ? face.dark : face.light;
  const isUrgent = face.status === 'watch' || face.status === 'over';
  const lead = face.lead;
  const isAdvising = lead !== null && lead.kind !== 'average';
  const wordLines = lead === null ? 2 : 1;

  const text = (
    value: string | number | null,
    size: number,
    weight: 'medium' | 'heavy',
    color: string,
    lines = 1,
  ) =>
    value !== null && (
      <Text
        modifiers={[
          font({ size, weight }),
          monospacedDigit(),
          foregroundStyle(color),
          lineLimit(lines),
          minimumScaleFactor(0.6),
        ]}
      >
        {value}
      </Text>
    );
  const spokenAs = (label: string | null) => [
    accessibilityElement('ignore'),
    accessibilityLabel(label ?? face.title),
  ];
  const shape = (size: number, color: string) => (
    <Image systemName={face.symbol} size={size} color={color} modifiers={spokenAs(face.title)} />
  );
  const status = (size: number, color: string) => (
    <HStack spacing={6} modifiers={spokenAs(face.title)}>
      {shape(size, color)}
      {text(face.title, size, 'heavy', color, wordLines)}
    </HStack>
  );
  const figure = (size: number, color: string) =>
    lead !== null && (
      <HStack spacing={0} modifiers={spokenAs(isAdvising ? face.advice : face.average)}>
        {lead.kind === 'hold' && <Image systemName="arrow.down" size={size * 0.6} color={color} />}
        {text(lead.kind === 'limit' ? `≤${lead.kmh}` : lead.kmh, size, 'heavy', color)}
      </HStack>
    );
  const secondLine = (size: number, color: string) => (
    <HStack spacing={8}>
      {lead?.kind !== 'hold' &&
        text(face.advice, size, isAdvising ? 'heavy' : 'medium', color, wordLines)}
      {isAdvising && text(face.average, size, 'medium', color)}
    </HStack>
  );
  const unit = (color: string) => lead !== null && text(props.kmh, 13, 'medium', color);
  const time = (size: number, color: string) =>
    lead !== null && text(props.asOf, size, 'medium', color);
  const noVoice = (size: number, color: string) =>
    face.warning !== null && (
      <Image
        systemName="speaker.slash.fill"
        size={size}
        color={color}
        modifiers={spokenAs(face.warning)}
      />
    );
  const disc = (size: number, color: string) => (
    <Circle modifiers={[foregroundStyle(color), frame({ width: size, height: size })]} />
  );
  const limitSign = (size: number) =>
    face.limit !== null && (
      <ZStack modifiers={spokenAs(face.limitLabel)}>
        {disc(size, props.sign.ground)}
        {disc(size * 0.93, props.sign.ring)}
        {disc(size * 0.72, props.sign.ground)}
        {text(face.limit, size * 0.31, 'heavy', props.sign.ink)}
      </ZStack>
    );
  const road = (color: string) =>
    (face.warning ?? face.footnote) !== null && (
      <VStack spacing={4}>
        {face.remainingKm !== null && face.lengthKm !== null && (
          <ProgressView value={1 - face.remainingKm / face.lengthKm} modifiers={[tint(color)]} />
        )}
        <HStack spacing={8}>
          {noVoice(13, color)}
          {text(face.warning ?? face.footnote, 13, face.warning ? 'heavy' : 'medium', color)}
          <Spacer />
          {face.distance !== null && text(face.distance.long, 15, 'heavy', color)}
        </HStack>
      </VStack>
    );
  // The tint alone is translucent, and the background alone leaves the system's margins bare.
  const flooded = (margin: number) => [
    padding({ all: margin }),
    background(flood.ground),
    activityBackgroundTint(flood.ground),
  ];

  return {
    banner: (
      <VStack alignment="leading" spacing={4} modifiers={flooded(14)}>
        <HStack spacing={8}>
          {figure(52, flood.ink)}
          <VStack alignment="leading" spacing={0}>
            {status(17, flood.ink)}
            <HStack spacing={8}>
              {unit(flood.ink)}
              {time(13, flood.ink)}
            </HStack>
          </VStack>
          <Spacer minLength={0} />
          {limitSign(48)}
        </HStack>
        {secondLine(16, flood.ink)}
        {road(flood.ink)}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={flooded(6)}>
        <HStack spacing={4}>
          <VStack alignment="leading" spacing={0}>
            {status(12, flood.ink)}
            {figure(24, flood.ink)}
          </VStack>
          <Spacer minLength={0} />
          {noVoice(14, flood.ink)}
          {limitSign(36)}
        </HStack>
        <HStack spacing={4}>
          {face.distance !== null && !isUrgent
            ? text(face.distance.long, 12, 'medium', flood.ink)
            : text(isAdvising ? face.average : face.advice, 12, 'medium', flood.ink, wordLines)}
          <Spacer minLength={0} />
          {time(11, flood.ink)}
        </HStack>
      </VStack>
    ),
    compactLeading: (
      <HStack spacing={4}>
        {shape(14, face.mark)}
        {figure(16, face.mark)}
      </HStack>
    ),
    compactTrailing: (
      <HStack spacing={4}>
        {noVoice(12, face.mark)}
        {face.distance === null
          ? limitSign(26)
          : text(face.distance.short, 14, 'medium', face.mark)}
      </HStack>
    ),
    minimal: (
      <VStack spacing={0}>
        {shape(lead === null ? 14 : 9, face.mark)}
        {figure(12, face.mark)}
      </VStack>
    ),
    expandedLeading: (
      <HStack spacing={4} alignment="firstTextBaseline" modifiers={[padding({ leading: 8 })]}>
        {figure(36, face.mark)}
        {unit(face.mark)}
      </HStack>
    ),
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{limitSign(42)}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ horizontal: 8 })]}>
        {status(15, face.mark)}
        {secondLine(14, face.mark)}
        {road(face.mark)}
      </VStack>
    ),
  };
}
