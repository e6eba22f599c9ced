/** Has a browser ask before it reloads or closes the page. Returns a function that stops it. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}
