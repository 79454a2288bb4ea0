import type { HapticEffect } from '@services/types';

import { createMemoryStore } from './memoryStore';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
  };
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    isFailing: false,
    async getText() {
      if (clipboard.isFailing) throw new Error('clipboard read failed');
      return clipboard.text;
    },
    async setText(text: string) {
      if (clipboard.isFailing) throw new Error('clipboard write failed');
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeSharer() {
  const sharer = {
    messages: [] as string[],
    isFailing: false,
    async shareMessage(message: string) {
      if (sharer.isFailing) throw new Error('share sheet failed');
      sharer.messages.push(message);
    },
  };
  return sharer;
}

export function createFakeScreenReader(isEnabled = false) {
  const announcements: string[] = [];
  return {
    ...createEmitter<boolean>(),
    announcements,
    isEnabled: async () => isEnabled,
    announceMessage: (message: string) => void announcements.push(message),
  };
}

export function createFakeLinks(initialUrl: string | null = null) {
  return { ...createEmitter<string>(), getInitialUrl: async () => initialUrl };
}

let createdIdCount = 0;

/** The clock follows the global timers, so Jest's fake timers control it. Seeds count up. */
export function createFakeServices() {
  const effects: HapticEffect[] = [];
  let lastSeed = 1000;
  return {
    store: createMemoryStore(),
    clipboard: createFakeClipboard(),
    sharer: createFakeSharer(),
    haptics: { effects, playEffect: async (effect: HapticEffect) => void effects.push(effect) },
    clock: { getMonotonicMs: () => Math.round(performance.now()), getDate: () => new Date() },
    random: { createSeed: () => ++lastSeed, createId: () => `id-${++createdIdCount}` },
    screenReader: createFakeScreenReader(),
    links: createFakeLinks(),
  };
}
