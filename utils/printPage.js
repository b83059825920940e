import { Orientation, printAsync } from 'expo-print';

/** Opens the phone's print dialog, which can also save a PDF, on a whole HTML page. */
export async function printPage(html) {
  try {
    await printAsync({ html, orientation: Orientation.landscape });
  } catch (error) {
    // iOS reports a closed dialog as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
