/** Only iOS has a built-in model that Dayleaf uses. */
export function usePhoneModel(): void {}
