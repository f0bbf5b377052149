/** Formats as "1 guide" or "1,200 guides". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats as "6.2 mi", or from 100 miles on as "1,240 mi". */
export function formatMiles(distanceMi: number): string {
  const isWhole = Math.round(distanceMi) >= 100;
  return `${isWhole ? Math.round(distanceMi).toLocaleString('en-US') : distanceMi.toFixed(1)} mi`;
}

/** Joins the present `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Measures `text` as the server does, where an emoji outside the BMP counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
