export async function startAlerts(): Promise<void> {}
