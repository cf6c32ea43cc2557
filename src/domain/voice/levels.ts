/** How many levels a clip keeps for its waveform. */
export const STORED_LEVELS = 64;
const QUIETEST_DB = -50;

export const levelOfDecibels = (decibels: number): number => Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DB));

export function levelOfSamples(samples: Float32Array): number {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  return energy > 0 ? levelOfDecibels(10 * Math.log10(energy / samples.length)) : 0;
}

/** Exactly `count` levels, each the mean of its share of the clip. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const share = levels.slice(start, Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count)));
    return Math.round((100 * share.reduce((sum, level) => sum + level, 0)) / Math.max(1, share.length)) / 100;
  });
}

/** A clip's levels with its loudest at full height. A clip that was never measured gets an even band. */
export function drawnLevels(levels: readonly number[]): number[] {
  const loudest = levels.reduce((most, level) => Math.max(most, level), 0.2);
  return levels.length === 0 ? [0.6] : levels.map((level) => Math.max(0, level) / loudest);
}
