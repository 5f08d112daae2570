import { account } from './account';
import { builder } from './builder';
import { common } from './common';
import { ride } from './ride';
import { status } from './status';
import { web } from './web';

/** The web app ends at the driver's arrival, so it carries no text for what follows. */
export const en = { account, builder, common, ride, status, web };
