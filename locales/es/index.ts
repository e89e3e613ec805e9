import alerts from './alerts.json';
import common from './common.json';
import feedback from './feedback.json';
import forecast from './forecast.json';
import map from './map.json';
import morningTip from './morningTip.json';
import mountain from './mountain.json';
import notifications from './notifications.json';
import nowcast from './nowcast.json';
import onboarding from './onboarding.json';
import places from './places.json';
import plans from './plans.json';
import settings from './settings.json';
import snow from './snow.json';
import today from './today.json';
import trips from './trips.json';
import widget from './widget.json';

export default {
  alerts,
  common,
  feedback,
  forecast,
  map,
  morningTip,
  mountain,
  notifications,
  nowcast,
  onboarding,
  places,
  plans,
  settings,
  snow,
  today,
  trips,
  widget,
};
