import { common } from './de/common';
import { firstAid } from './de/firstAid';
import { guides } from './de/guides';

export const GERMAN_MESSAGES = {
  common,
  firstAid,
  guides,
};
