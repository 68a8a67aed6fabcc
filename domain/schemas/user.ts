import { z } from 'zod';
import { problem } from '../problems';
import { countCharacters } from '../typedInput';
import { email, id, phone, rawText, requiredOr, requiredText } from './fields';

export const ROLES = ['admin', 'technician'] as const;
export type Role = (typeof ROLES)[number];

export const MIN_PASSWORD_LENGTH = 8;

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export type Actor = Pick<User, 'id' | 'name' | 'role'>;

export const staffMemberSchema = userSchema.extend({ openCases: z.number() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffFieldsSchema = z.object({
  name: requiredText(80),
  email,
  phone,
  role: z.enum(ROLES, requiredOr('invalid')),
});
export type StaffFields = z.infer<typeof staffFieldsSchema>;

export const newStaffSchema = staffFieldsSchema.extend({ id, phone: phone.default('') });
export type NewStaff = z.infer<typeof newStaffSchema>;

export const staffEditSchema = staffFieldsSchema.extend({ active: z.boolean() }).partial();
export type StaffEdit = z.infer<typeof staffEditSchema>;

const password = rawText(200).min(1, problem('required'));

export const isLongEnough = (candidate: string): boolean =>
  countCharacters(candidate) >= MIN_PASSWORD_LENGTH;

export const signInSchema = z.object({ email, password });

export const passwordChangeSchema = z.object({
  newPassword: password.refine(isLongEnough, problem('tooShort', MIN_PASSWORD_LENGTH)),
  currentPassword: password.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
