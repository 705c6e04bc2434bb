import type { ComponentType, PropsWithChildren } from 'react';

import type { FileAdapter } from '@/adapters/files';
import type { PushAdapter } from '@/adapters/push';
import type { Direction } from '@/constants/locales';

export type SecretStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type DirectionRootProps = PropsWithChildren<{ direction: Direction }>;

export type LayoutDirection = {
  /** Lays its children out in `direction`. */
  Root: ComponentType<DirectionRootProps>;
  /** Whether a Text's `textAlign: 'left'` means the right side in a right-to-left layout. */
  mirrorsTextAlignment: boolean;
  /** Whether native headers and gestures need `reloadApp` to follow `direction`. */
  needsReload(direction: Direction): boolean;
  saveDirection(direction: Direction): void;
  reloadApp(): Promise<void>;
};

export type DatePickerProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(date: Date): void;
  onClose(): void;
};

export type Network = {
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type CrashReporter = {
  start(): void;
  reportError(error: Error): void;
};

/** Shows the gateway's 3-D Secure and Apple Pay pages. */
export type PaymentBrowser = {
  supportsApplePay: boolean;
  openPage(url: string): Promise<void>;
  closePage(): Promise<void>;
};

export type DeviceAuthentication = {
  /** Asks for the PIN or biometrics. `unavailable` covers a phone with neither, and a lockout. */
  authenticateOwner(promptMessage: string): Promise<'confirmed' | 'cancelled' | 'unavailable'>;
};

export type Printer = {
  /** Prints `html` to a PDF file called `name`, and opens the system's share sheet for it. */
  sharePdf(page: { html: string; name: string }): Promise<void>;
};

export type SharedLink = { title: string; url: string };

export type Adapters = {
  apiUrl: string;
  secretStorage: SecretStorage;
  layoutDirection: LayoutDirection;
  DatePicker: ComponentType<DatePickerProps>;
  network: Network;
  paymentBrowser: PaymentBrowser;
  crashReporter: CrashReporter;
  deviceAuthentication: DeviceAuthentication;
  files: FileAdapter;
  printer: Printer;
  push: PushAdapter;
  /** Opens the system share sheet. */
  shareLink(link: SharedLink): Promise<void>;
};
