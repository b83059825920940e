export async function shareText(text) {
  // Most laptops' browsers have no share sheet.
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  try {
    await navigator.share({ text });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
}
