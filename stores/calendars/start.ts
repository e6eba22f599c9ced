export async function startCalendars(): Promise<void> {}
