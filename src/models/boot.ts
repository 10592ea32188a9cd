/** False if either boot id is unknown. */
export function hasRebooted(storedBootId: string | null, bootId: string | null): boolean {
  return storedBootId !== null && bootId !== null && storedBootId !== bootId;
}
