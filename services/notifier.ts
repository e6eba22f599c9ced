export interface Notifier {
  requestPermission(): Promise<boolean>;
}

export interface AlertBindings {
  notifier?: Notifier;
}
