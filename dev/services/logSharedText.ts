/** Browser stand-in for the share sheet. End-to-end tests read `message` from the console. */
export async function logSharedText(message: string): Promise<void> {
  console.info(`[shareText] ${message}`);
}
