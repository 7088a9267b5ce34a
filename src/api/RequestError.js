/** A failed API call. `status` is null when no response arrived; `code` is then "network" or "timeout". */
export class RequestError extends Error {
  /** @param {import('./schema').components['schemas']['ErrorResponse']} body */
  constructor(status, body) {
    super(body?.message ?? `request failed with status=${status}`);
    this.name = 'RequestError';
    this.status = status;
    // A proxy's error page has no code.
    this.code = body?.code ?? 'unexpected';
    this.body = body;
  }

  /** Whether the same request could succeed later. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}
