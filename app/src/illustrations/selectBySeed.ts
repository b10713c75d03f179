/** The FNV-1a hash of `text`, with the high bits folded in because its low bits mix poorly. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** The same `seed` always selects the same option. An empty `seed` selects the first. */
export function selectBySeed<Option>(options: readonly [Option, ...Option[]], seed: string): Option {
  const index = seed === '' ? 0 : hashText(seed) % options.length;
  return options[index] ?? options[0];
}
