/** A fault in how the program was set up. Its message is shown alone, with no stack. */
export class SetupError extends Error {}
