/** A web view on the card processor's hosted form, so card numbers never enter the app. */
export interface CardFormViewProps {
  formUrl: string;
  /** The form navigates to this URL once the processor has saved the card. */
  returnUrl: string;
  onLoad(): void;
  onReturn(): void;
  onError(): void;
}
