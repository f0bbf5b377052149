/** Network errors, and the SQLSTATEs of a lost or refused connection, a deadlock and a shutdown. */
const TRANSIENT_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|25P03|40P01|53300|55000|57P0.)$/;

/** pg gives these errors no code. */
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ is not queryable)/;

/** Returns true when the same request can succeed once the database is available again. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  return (
    TRANSIENT_CODE_PATTERN.test(error.code ?? '') || TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}
