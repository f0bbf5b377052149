/** The system share sheet. Each method also resolves when the user dismisses the sheet. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareImage(fileUri: string): Promise<void>;
}
