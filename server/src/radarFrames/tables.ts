export interface RadarFrameTables {
  /** `time` equals `observedAt` for an observed frame, and is later for a forecast from that observation. */
  radarFrames: { observedAt: Date; time: Date; imageHash: string; image: Buffer };
}
