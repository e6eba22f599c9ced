export interface Billing {
  restore(): Promise<void>;
}
