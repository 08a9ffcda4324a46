import type { ColorScheme } from './colors';

interface MapColors {
  designatedFill: string;
  undesignatedFill: string;
  selectedDesignatedFill: string;
  selectedUndesignatedFill: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    designatedFill: '#DD9455',
    undesignatedFill: '#E6DACA',
    selectedDesignatedFill: '#C46A22',
    selectedUndesignatedFill: '#D2C2AC',
  },
  dark: {
    designatedFill: '#DD9455',
    undesignatedFill: '#46362A',
    selectedDesignatedFill: '#B9651F',
    selectedUndesignatedFill: '#63503F',
  },
};
