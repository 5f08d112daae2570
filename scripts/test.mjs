import './build.mjs';
import { step } from './steps.mjs';

step('Linting', 'npm run lint');
step("Checking the app's types", 'npm run typecheck --workspace @dpr/mobile');
step('Bundling the app for iOS and Android', 'npm run export:native --workspace @dpr/mobile');
// npm takes the workspaces one at a time, which suits suites that start servers and browsers.
step('Testing each workspace', 'npm test --workspaces --if-present');
console.error('\n✓ All checks passed.');
