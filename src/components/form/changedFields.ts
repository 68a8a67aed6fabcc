/** Only what this user changed, so that a colleague's edits to other fields survive. */
export const changedFields = <Values extends object>(
  opened: Record<string, unknown>,
  saved: Values,
) =>
  Object.fromEntries(
    Object.entries(saved).filter(([name, value]) => value !== opened[name]),
  ) as Partial<Values>;
