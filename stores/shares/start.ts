export async function startShares(): Promise<void> {}
