import type { Day, Delivery, Locale } from '@unaga/core';
import type { ComponentType } from 'react';
import type { Locator, MapProps } from './location';

export interface KeyValueStorage {
  keys(): Promise<string[]>;
  /** A key that is absent reads as null. */
  read(keys: string[]): Promise<Record<string, string | null>>;
  write(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): Date;
  /** Milliseconds that never jump when the device's time is changed. */
  monotonic(): number;
}

export interface Network {
  /** Only a cue to retry: being connected does not mean that the server can be reached. */
  onChange(listener: (connected: boolean) => void): () => void;
}

export interface Clipboard {
  copy(text: string): void;
}

export interface Voice {
  /** Settles when the speech ends or is stopped; false at once if the device has no offline voice for the language. */
  speak(
    text: string,
    locale: Locale,
    pace: 'gentle' | 'normal',
  ): Promise<boolean>;
  stop(): void;
}

export interface Playback {
  /** Settles when the clip ends, is stopped or cannot be played. */
  ended: Promise<void>;
  stop(): void;
}

export interface ClipPlayer {
  /** Plays a file of assets/sounds, named without its extension. */
  play(name: string): Playback;
}

export interface Background {
  isInFront(): boolean;
  /**
   * Runs the task about every 15 minutes, where the system allows it, and keeps the app awake until it settles.
   * A closed Android app is started for it without screens, so listen from the runtime, and use no timers.
   */
  onWake(task: () => Promise<unknown>): () => void;
}

export interface Reminder {
  childId: string;
  /** One notification on each. */
  days: Day[];
  title: string;
  body: string;
  /** What the system's settings call these notifications. */
  channelName: string;
}

/** Reminders ring from the device itself, also while the app is closed. No vendor carries them. */
export interface PushService {
  /** Asks the person for permission, if the system still will. */
  registerToken(): Promise<void>;
  delivery(): Promise<Delivery>;
  /** Opens the system settings page for the permission that causes `delivery`. */
  openSettings(delivery: Exclude<Delivery, 'on_time'>): Promise<void>;
  /** Replaces the child's notifications, pending and shown, with these. The time is `HH:mm` on the device's clock. */
  schedule(reminderTime: string, reminder: Reminder): Promise<void>;
  cancel(childId: string): Promise<void>;
  scheduledChildren(): Promise<string[]>;
  /** Hears whose reminder was tapped, also if the tap launched the app. */
  onReceive(listener: (childId: string) => void): () => void;
}

export interface TimePickerProps {
  label: string;
  /** A 24-hour time, as `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface Device {
  apiUrl: string;
  /** How guardians see this device listed, such as "Android phone". */
  name: string;
  /** The language to open in until someone chooses. */
  locale: Locale;
  clock: Clock;
  storage: KeyValueStorage;
  secrets: SecretStore;
  network: Network;
  clipboard: Clipboard;
  voice: Voice;
  clips: ClipPlayer;
  background: Background;
  locator: Locator;
  /** Null in a build without a map key. */
  MapView: ComponentType<MapProps> | null;
  push: PushService;
  TimePicker: ComponentType<TimePickerProps>;
}
