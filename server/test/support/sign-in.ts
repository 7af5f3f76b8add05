import { readBody } from '../../dev/api-client.ts';
import type { SignInResult } from '../../src/modules/auth/schemas.ts';
import type { TestContext } from './context.ts';

export function postAnonymously(
  context: TestContext,
  url: string,
  body: object,
  remoteAddress?: string,
) {
  return context.app.inject({ method: 'POST', url, body, remoteAddress });
}

export function requestCode(context: TestContext, phone: string, remoteAddress?: string) {
  return postAnonymously(context, '/auth/sms/request', { phone }, remoteAddress);
}

export function verifyCode(context: TestContext, phone: string, code: string) {
  return postAnonymously(context, '/auth/sms/verify', { phone, code });
}

export async function receiveCode(context: TestContext, phone: string) {
  await readBody(requestCode(context, phone));
  return context.smsSender.findLatestMessage()!.code;
}

export async function signIn(context: TestContext, phone: string) {
  return readBody<SignInResult>(verifyCode(context, phone, await receiveCode(context, phone)));
}
