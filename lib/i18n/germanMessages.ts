import { about } from './de/about';
import { advice } from './de/advice';
import { analysis } from './de/analysis';
import { backup } from './de/backup';
import { biteDetail } from './de/biteDetail';
import { biteForm } from './de/biteForm';
import { camera } from './de/camera';
import { checkIn } from './de/checkIn';
import { common } from './de/common';
import { doctorVisit } from './de/doctorVisit';
import { firstAid } from './de/firstAid';
import { form } from './de/form';
import { guides } from './de/guides';
import { journal } from './de/journal';
import { overview } from './de/overview';
import { people } from './de/people';
import { photos } from './de/photos';
import { reminders } from './de/reminders';
import { report } from './de/report';
import { risk } from './de/risk';
import { settings } from './de/settings';
import { states } from './de/states';
import { terms } from './de/terms';
import { tools } from './de/tools';

export const GERMAN_MESSAGES = {
  about,
  advice,
  analysis,
  backup,
  biteDetail,
  biteForm,
  camera,
  checkIn,
  common,
  doctorVisit,
  firstAid,
  form,
  guides,
  journal,
  overview,
  people,
  photos,
  reminders,
  report,
  risk,
  settings,
  states,
  terms,
  tools,
};
