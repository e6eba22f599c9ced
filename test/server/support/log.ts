/** What the functions log as errors. Import this first: their logger takes hold of the console as it loads. */
export const logged = jest.fn();
console.error = logged;
