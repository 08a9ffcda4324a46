import { about } from './en/about';
import { advice } from './en/advice';
import { analysis } from './en/analysis';
import { backup } from './en/backup';
import { biteDetail } from './en/biteDetail';
import { biteForm } from './en/biteForm';
import { camera } from './en/camera';
import { checkIn } from './en/checkIn';
import { common } from './en/common';
import { doctorVisit } from './en/doctorVisit';
import { firstAid } from './en/firstAid';
import { form } from './en/form';
import { guides } from './en/guides';
import { journal } from './en/journal';
import { overview } from './en/overview';
import { people } from './en/people';
import { photos } from './en/photos';
import { reminders } from './en/reminders';
import { report } from './en/report';
import { risk } from './en/risk';
import { settings } from './en/settings';
import { states } from './en/states';
import { terms } from './en/terms';
import { tools } from './en/tools';

export const ENGLISH_MESSAGES = {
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
