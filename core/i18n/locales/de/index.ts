import backup from './backup.json';
import changes from './changes.json';
import charts from './charts.json';
import dates from './dates.json';
import editing from './editing.json';
import gedcom from './gedcom.json';
import intake from './intake.json';
import kinship from './kinship.json';
import mail from './mail.json';
import matching from './matching.json';
import model from './model.json';
import narrative from './narrative.json';
import paper from './paper.json';
import plausibility from './plausibility.json';
import privacy from './privacy.json';
import reports from './reports.json';
import research from './research.json';
import sample from './sample.json';
import site from './site.json';
import store from './store.json';
import sync from './sync.json';

export const de = {
  backup,
  changes,
  charts,
  dates,
  editing,
  gedcom,
  intake,
  kinship,
  mail,
  matching,
  model,
  narrative,
  paper,
  plausibility,
  privacy,
  reports,
  research,
  sample,
  site,
  store,
  sync,
};
