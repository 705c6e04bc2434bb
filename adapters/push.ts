/** `undetermined` means that the system will still show its dialog. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushDevice = { token: string; platform: 'ios' | 'android' };

export type PushData = Record<string, unknown>;

export type PushAdapter = {
  /** Lets pushes show while the app is open. Android's settings list them under `channelName`. */
  configureDisplay(channelName: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getDevice(): Promise<PushDevice>;
  /** Reports each tapped push once, starting with the one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  dismissAll(): Promise<void>;
};
