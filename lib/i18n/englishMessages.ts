import { common } from './en/common';
import { firstAid } from './en/firstAid';
import { guides } from './en/guides';

export const ENGLISH_MESSAGES = {
  common,
  firstAid,
  guides,
};
