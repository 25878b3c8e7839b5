import { z } from 'zod';

import { countCharacters } from './text';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../constants/projects';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTES = 72;

function createTextSchema(minLength, maxLength, message) {
  return z.string().refine((text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength, message);
}

const newPasswordSchema = z
  .string()
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, 'Use at least 10 characters')
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, 'Use a shorter password');

const currentPasswordSchema = z.string().min(1, 'Enter your password');

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid e-mail address');
export const nameSchema = createTextSchema(1, 60, '1–60 characters');
export const claimCodeSchema = createTextSchema(1, 64, 'Enter the claim code');
export const diversionReasonSchema = createTextSchema(1, 200, 'Give a reason of up to 200 characters');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const registrationSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{8}$/, 'Enter the 8 digits from the e-mail'),
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const projectSchema = z.object({
  label: createTextSchema(3, MAX_LABEL_LENGTH, '3–60 characters'),
  specialty: z.string(),
  bedType: z.string(),
  urgency: z.string(),
  origin: z.object({ lat: z.number(), lng: z.number() }),
});

export const noteSchema = z.object({ text: createTextSchema(1, MAX_NOTE_LENGTH, '1–2,000 characters') });
