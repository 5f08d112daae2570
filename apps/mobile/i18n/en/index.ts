import { account } from './account';
import { builder } from './builder';
import { common } from './common';
import { driver } from './driver';
import { history } from './history';
import { payment } from './payment';
import { rating } from './rating';
import { ride } from './ride';
import { status } from './status';
import { trip } from './trip';
import { web } from './web';

export const en = {
  account,
  builder,
  common,
  driver,
  history,
  payment,
  rating,
  ride,
  status,
  trip,
  web,
};
