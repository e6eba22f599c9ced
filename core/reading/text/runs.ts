/** Cuts a list into runs in which each follows on from the one before. */
export function runsOf<Thing>(things: Thing[], follows: (thing: Thing, previous: Thing) => boolean): Thing[][] {
  const runs: Thing[][] = [];
  things.forEach((thing, index) => {
    const previous = things[index - 1];
    if (previous && follows(thing, previous)) runs.at(-1)?.push(thing);
    else runs.push([thing]);
  });
  return runs;
}
