export function usePhoneModel(): void {}
