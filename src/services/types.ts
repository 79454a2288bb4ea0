/** A key-value store of strings. Each method rejects on failure. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Each method rejects on failure. */
export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Sharer {
  /** Opens the system share sheet. Rejects on failure, and can stay pending indefinitely. */
  shareMessage(message: string): Promise<void>;
}

export type HapticEffect = 'collision' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): Promise<void>;
}

export interface Clock {
  /** Whole milliseconds from an arbitrary origin, unaffected by changes to the device's time. */
  getMonotonicMs(): number;
  getDate(): Date;
}

export interface RandomSource {
  createSeed(): number;
  createId(): string;
}

type Unsubscribe = () => void;

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
  announceMessage(message: string): void;
}

export interface LinkSource {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null | undefined>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Services {
  store: Store;
  clipboard: Clipboard;
  sharer: Sharer;
  haptics: Haptics;
  clock: Clock;
  random: RandomSource;
  screenReader: ScreenReader;
  links: LinkSource;
}
