import { userSchema } from '../../domain/schemas/user';

/** The columns that may leave the server. */
export const USER_COLUMNS = userSchema.keyof().options.map(field => `users.${field}` as const);
