/** Most desktop browsers have no share sheet, so the link is copied. */
export async function shareLinkTo(path: string): Promise<"offered" | "copied"> {
  await navigator.clipboard.writeText(`${location.origin}/${path}`);
  return "copied";
}
