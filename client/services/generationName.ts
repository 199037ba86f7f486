/** Generation 0 has no suffix: version 1.0 stored its file and its key under those names. */
export function formatGenerationName(baseName: string, generation: number): string {
  return generation === 0 ? baseName : `${baseName}-${generation}`;
}
