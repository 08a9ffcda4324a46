import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { HeroColors } from '@/constants/heroColors';
import type { DayPeriod } from '@/lib/domain/dayPeriod';

/** Each position lies between the text on the left and the button and tall spruces on the right. */
const CELESTIAL_BODIES: Record<DayPeriod, { x: number; y: number; radius: number }> = {
  morning: { x: 284, y: 190, radius: 21 },
  midday: { x: 300, y: 142, radius: 18 },
  evening: { x: 282, y: 198, radius: 27 },
  night: { x: 298, y: 148, radius: 17 },
};

const GLOW_RADIUS_FACTOR = 3.4;
const CRESCENT_PATH = 'M-3-16.7A17 17 0 1 0 16 5.8 14.8 14.8 0 0 1-3-16.7z';
const CLOUDS_PATH =
  'M244 170a5 5 0 0 1 2-9.8 8 8 0 0 1 11-6 12 12 0 0 1 22.5 3 7 7 0 0 1 8 4.5 4.2 4.2 0 0 1 1 8.3z' +
  'M326 134a4 4 0 0 1 1-8 9 9 0 0 1 17-2.5 6 6 0 0 1 8 3.5 3.5 3.5 0 0 1 1 7z';
const HAZE_PATH =
  'M226 181q22-7 40-4t30 3q-36 3-70 1zM280 165q16-6 32-5t38 4q-36 3-70 1zM262 156q12-4 22-3t18 3q-20 1.5-40 0z';
const BIRDS_PATH =
  'M262 134q4-3 7 1.5 3-4.5 7-2.5M283 123q3-2.3 5.4 1.2 2.3-3.5 5.4-2M287 140q2.4-2 4.4 1 2-3 4.4-1.6';
const BRIGHT_STARS_PATH = 'M226 64h.1M270 96h.1M300 58h.1M338 130h.1M256 168h.1M381 112h.1';
const FAINT_STARS_PATH =
  'M200 56h.1M248 78h.1M264 52h.1M292 84h.1M310 110h.1M252 124h.1M274 186h.1M326 168h.1M356 146h.1M382 56h.1M228 94h.1';

interface SkyDetailsProps {
  dayPeriod: DayPeriod;
  heroColors: HeroColors;
}

/** The sun with clouds or birds by day, the moon and stars by night. */
export function SkyDetails({ dayPeriod, heroColors }: SkyDetailsProps): ReactElement {
  const glowId = useId();
  const { x, y, radius } = CELESTIAL_BODIES[dayPeriod];
  const { celestialBody, cloud, nearForest } = heroColors;
  const isNight = dayPeriod === 'night';
  const isSunLow = dayPeriod === 'morning' || dayPeriod === 'evening';

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.2} stopColor={celestialBody} stopOpacity={0.36} />
          <Stop offset={0.55} stopColor={celestialBody} stopOpacity={0.1} />
          <Stop offset={1} stopColor={celestialBody} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isSunLow && <Path d={HAZE_PATH} fill={cloud} opacity={0.7} />}
      <G transform={`translate(${x} ${y})`} fill={celestialBody}>
        <Circle r={radius * GLOW_RADIUS_FACTOR} fill={`url(#${glowId})`} />
        {isNight ? <Path d={CRESCENT_PATH} /> : <Circle r={radius} />}
      </G>
      {dayPeriod === 'midday' && <Path d={CLOUDS_PATH} fill={cloud} opacity={0.8} />}
      {isSunLow && <Path d={BIRDS_PATH} stroke={nearForest} strokeWidth={1.2} />}
      {isNight && (
        <G stroke={celestialBody}>
          <Path d={BRIGHT_STARS_PATH} strokeWidth={2.4} />
          <Path d={FAINT_STARS_PATH} strokeWidth={1.5} opacity={0.65} />
        </G>
      )}
    </G>
  );
}
