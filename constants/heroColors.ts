import type { DayPeriod } from '@/lib/domain/dayPeriod';

import type { ColorScheme } from './colors';

export interface HeroColors {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  celestialBody: string;
  cloud: string;
  hills: string;
  farForest: string;
  middleForest: string;
  meadow: string;
  nearForest: string;
}

/** The three sky colours and `hills` keep a contrast of at least 4.5:1 with the theme's `text`. */
export const HERO_COLORS: Record<ColorScheme, Record<DayPeriod, HeroColors>> = {
  light: {
    morning: {
      skyTop: '#D9E9E6',
      skyMiddle: '#FBEBD3',
      horizon: '#FCD9AE',
      celestialBody: '#FFFDF4',
      cloud: '#FFFAF0',
      hills: '#DDD5AE',
      farForest: '#B4BF93',
      middleForest: '#86A077',
      meadow: '#A9BC7E',
      nearForest: '#4C6E52',
    },
    midday: {
      skyTop: '#B5DAEC',
      skyMiddle: '#D6EBEE',
      horizon: '#F3F3DA',
      celestialBody: '#FFE79A',
      cloud: '#FFFFFF',
      hills: '#BBD6C4',
      farForest: '#93BBA0',
      middleForest: '#649A78',
      meadow: '#B0CC86',
      nearForest: '#376A4D',
    },
    evening: {
      skyTop: '#F1D5D2',
      skyMiddle: '#FBD5B2',
      horizon: '#F9B982',
      celestialBody: '#FFF6DE',
      cloud: '#FFEBD6',
      hills: '#E3AE85',
      farForest: '#BC9C73',
      middleForest: '#8C8659',
      meadow: '#ABA062',
      nearForest: '#515B3C',
    },
    night: {
      skyTop: '#B3BCE0',
      skyMiddle: '#C8CEE9',
      horizon: '#E8DCE4',
      celestialBody: '#FFFDF2',
      cloud: '#E6E6F5',
      hills: '#B0B5D6',
      farForest: '#8E9CC2',
      middleForest: '#6A7FA6',
      meadow: '#8499B3',
      nearForest: '#3E5473',
    },
  },
  dark: {
    morning: {
      skyTop: '#1B2238',
      skyMiddle: '#463A52',
      horizon: '#8F5650',
      celestialBody: '#FFE6BC',
      cloud: '#C98C78',
      hills: '#6A4C56',
      farForest: '#483C4A',
      middleForest: '#2E2F38',
      meadow: '#3D4238',
      nearForest: '#191C1F',
    },
    midday: {
      skyTop: '#12293B',
      skyMiddle: '#1F475A',
      horizon: '#38666B',
      celestialBody: '#FFF0C2',
      cloud: '#7FA9B0',
      hills: '#335C59',
      farForest: '#274A43',
      middleForest: '#1C382E',
      meadow: '#335238',
      nearForest: '#13231A',
    },
    evening: {
      skyTop: '#26171F',
      skyMiddle: '#57291F',
      horizon: '#9C5028',
      celestialBody: '#FFDDA6',
      cloud: '#C4703A',
      hills: '#7D4126',
      farForest: '#5F3220',
      middleForest: '#432517',
      meadow: '#52301A',
      nearForest: '#26160E',
    },
    night: {
      skyTop: '#0B0E1F',
      skyMiddle: '#171D3A',
      horizon: '#333A60',
      celestialBody: '#F3EADD',
      cloud: '#596290',
      hills: '#282E4E',
      farForest: '#1F243E',
      middleForest: '#171B2E',
      meadow: '#293049',
      nearForest: '#0F101B',
    },
  },
};
