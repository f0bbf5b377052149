/** A defect in a manifest or its file that the operator can correct. */
export class ImportError extends Error {
  override name = 'ImportError';
}
