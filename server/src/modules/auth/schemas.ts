import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { phoneSchema } from '../../common/schemas.ts';
import { languageSchema, profileSchema } from '../profile/schemas.ts';

export const smsRequestBodySchema = z.object({ phone: phoneSchema });

export const smsVerifyBodySchema = z.object({
  phone: phoneSchema,
  code: z.string().length(LIMITS.smsCodeLength),
  language: languageSchema.optional(),
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokenPairSchema = z
  .object({ sessionToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const signInResultSchema = z.object({ ...tokenPairSchema.shape, user: profileSchema });

export type SmsVerifyBody = z.infer<typeof smsVerifyBodySchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
