const CM_PER_M = 100;

export function formatSnowDepth(depthM: number): string {
  return `${Math.round(depthM * CM_PER_M)}\u00a0cm`;
}

/** Whether `snowfallCm` is displayed as more than "0 cm". */
export function isMeasurableSnowfall(snowfallCm: number): boolean {
  return Math.round(snowfallCm) > 0;
}

export function formatSnowfall(snowfallCm: number): string {
  return `${isMeasurableSnowfall(snowfallCm) ? '+' : ''}${Math.round(snowfallCm)}\u00a0cm`;
}
