import { advice } from './de/advice';
import { biteDetail } from './de/biteDetail';
import { biteForm } from './de/biteForm';
import { checkIn } from './de/checkIn';
import { common } from './de/common';
import { firstAid } from './de/firstAid';
import { form } from './de/form';
import { guides } from './de/guides';
import { journal } from './de/journal';
import { overview } from './de/overview';
import { photos } from './de/photos';
import { reminders } from './de/reminders';
import { states } from './de/states';
import { terms } from './de/terms';

export const GERMAN_MESSAGES = {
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
