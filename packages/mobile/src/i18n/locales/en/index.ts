import about from "./about.json";
import accumulations from "./accumulations.json";
import backup from "./backup.json";
import bows from "./bows.json";
import calendar from "./calendar.json";
import captions from "./captions.json";
import chanting from "./chanting.json";
import common from "./common.json";
import guided from "./guided.json";
import log from "./log.json";
import lunar from "./lunar.json";
import mala from "./mala.json";
import moktak from "./moktak.json";
import more from "./more.json";
import observances from "./observances.json";
import onboarding from "./onboarding.json";
import practice from "./practice.json";
import reminders from "./reminders.json";
import settings from "./settings.json";
import subscription from "./subscription.json";
import temple from "./temple.json";
import texts from "./texts.json";
import timer from "./timer.json";
import traditions from "./traditions.json";
import visitors from "./visitors.json";

export const ENGLISH_MESSAGES = {
  about,
  accumulations,
  backup,
  bows,
  calendar,
  captions,
  chanting,
  common,
  guided,
  log,
  lunar,
  mala,
  moktak,
  more,
  observances,
  onboarding,
  practice,
  reminders,
  settings,
  subscription,
  temple,
  texts,
  timer,
  traditions,
  visitors,
};
