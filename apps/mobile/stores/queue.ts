import type { Ride } from '@dpr/domain/wire/ride';
import { create } from 'zustand';
import { commandSchema, QUEUE_VERSION, type Action, type Command } from '@/lib/queue/format';
import { readStored, removeStored, storedKeys, writeStored } from '@/lib/storage';

interface QueueState {
  ready: boolean;
  /** In order, the refused ones included. */
  commands: Command[];
  /** The phone could not store a command, which now lives only as long as the app. */
  unsaved: boolean;
}

const EMPTY: QueueState = { ready: false, commands: [], unsaved: false };

export const useQueue = create<QueueState>(() => EMPTY);

// One key for each command, so that a write costs the same however long the signal has been gone.
let open: { prefix: string; loaded: Promise<void> } | null = null;
let lastOrder = 0;
let writes: Promise<void> = Promise.resolve();

export function openQueue(accountId: string): Promise<void> {
  const prefix = `queue.${accountId}.`;
  if (open?.prefix !== prefix) open = { prefix, loaded: load(prefix) };
  return open.loaded;
}

export function closeQueue(): void {
  open = null;
  useQueue.setState(EMPTY);
}

/** Resolves once every change so far has been written. */
export const queueSaved = (): Promise<void> => writes;

export function addCommand({ id, reference, currency }: Ride, action: Action): void {
  const command: Command = {
    version: QUEUE_VERSION,
    order: ++lastOrder,
    ride: { id, reference, currency },
    action,
    refusal: null,
  };
  useQueue.setState(({ commands }) => ({ commands: [...commands, command] }));
  persist(command.order, command);
}

export function replaceCommand(command: Command): void {
  useQueue.setState(({ commands }) => ({
    commands: commands.map((held) => (held.order === command.order ? command : held)),
  }));
  persist(command.order, command);
}

export function removeCommand({ order }: Command): void {
  useQueue.setState(({ commands, unsaved }) => {
    const left = commands.filter((held) => held.order !== order);
    return { commands: left, unsaved: unsaved && left.length > 0 };
  });
  persist(order, null);
}

async function load(prefix: string): Promise<void> {
  await writes;
  const keys = await storedKeys(prefix);
  const stored = await Promise.all(keys.map((key) => readStored(key, commandSchema)));
  if (open?.prefix !== prefix) return;
  // A record that this release cannot read keeps its key, and is never written over.
  lastOrder = Math.max(0, ...keys.map((key) => Number(key.slice(prefix.length))));
  const commands = stored.filter((command) => command !== null).sort((a, b) => a.order - b.order);
  useQueue.setState({ ready: true, commands });
}

function persist(order: number, command: Command | null): void {
  if (!open) return;
  const key = open.prefix + order;
  writes = writes
    .then(() => (command ? writeStored(key, command) : removeStored(key)))
    .catch(() => useQueue.setState({ unsaved: true }));
}
