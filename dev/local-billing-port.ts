export const BILLING_PORT = 8027;
