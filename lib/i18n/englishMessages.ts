import { advice } from './en/advice';
import { biteDetail } from './en/biteDetail';
import { biteForm } from './en/biteForm';
import { checkIn } from './en/checkIn';
import { common } from './en/common';
import { firstAid } from './en/firstAid';
import { form } from './en/form';
import { guides } from './en/guides';
import { journal } from './en/journal';
import { overview } from './en/overview';
import { photos } from './en/photos';
import { reminders } from './en/reminders';
import { states } from './en/states';
import { terms } from './en/terms';

export const ENGLISH_MESSAGES = {
  advice,
  biteDetail,
  biteForm,
  checkIn,
  common,
  firstAid,
  form,
  guides,
  journal,
  overview,
  photos,
  reminders,
  states,
  terms,
};
