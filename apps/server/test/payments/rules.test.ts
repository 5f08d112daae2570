import { afterEach, describe, vi } from 'vitest';
import { ENGINES } from '../support/engines.js';
import { useWorld } from '../support/world.js';
import { cardRules } from './rules/card.js';
import { cashRules } from './rules/cash.js';
import { messageRules } from './rules/message.js';
import { settlingRules } from './rules/settling.js';
import { unpaidRules } from './rules/unpaid.js';
import { voucherRules } from './rules/voucher.js';
import { ScriptedCheckout } from './scripted-checkout.js';

// The groups share one server, since starting it costs more than they do.
// Rule 18 needs servers of its own, and is in local-checkout.test.ts.
describe.each(ENGINES)('payments on %s', (engine) => {
  const provider = new ScriptedCheckout();
  const world = useWorld(engine, { checkout: provider, logLevel: 'silent' });
  const setting = { world, provider };
  afterEach(() => void vi.restoreAllMocks());

  describe('settling', () => settlingRules(setting));
  describe('the message', () => messageRules(setting));
  describe('cash', () => cashRules(setting));
  describe('card', () => cardRules(setting));
  describe('voucher', () => voucherRules(setting));
  describe('when nobody pays', () => unpaidRules(setting));
});
