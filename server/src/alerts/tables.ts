export interface AlertTables {
  /** The last valid download of each upstream file. */
  alertDocuments: { name: string; fetchedAt: Date; body: Buffer };
}
