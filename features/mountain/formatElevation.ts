import { formatDecimal, type Language } from '@copriti/core/locale';

/** "2,912 m". */
export function formatElevation(elevationM: number, language: Language): string {
  return `${formatDecimal(elevationM, language, 0)}\u00a0m`;
}
