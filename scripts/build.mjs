import { build, step } from './steps.mjs';

build();
step('Bundling the dpr command', 'node scripts/bundle.mjs');
