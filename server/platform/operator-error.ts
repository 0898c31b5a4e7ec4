/** A problem that the operator can fix. The command line prints its message without a stack. */
export class OperatorError extends Error {}
