import { getDeviceTimeZone } from '../utils/timeZone';
import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type User = Schemas['User'];
export type Credentials = Schemas['Session'];
export type CardSetup = Schemas['CardSetup'];

export interface LoginInput {
  email: string;
  password: string;
}

export interface PersonalDetails {
  name: string;
  phone: string;
  birthDate: string;
}

export function signUp(api: ApiClient, body: LoginInput): Promise<Credentials> {
  return unwrapResponse(api.POST('/auth/signup', { body }));
}

export function signIn(api: ApiClient, body: LoginInput): Promise<Credentials> {
  return unwrapResponse(api.POST('/auth/login', { body }));
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/logout', { headers: { Authorization: `Bearer ${token}` } }));
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/password-reset', { body: { email } }));
}

export function confirmPasswordReset(
  api: ApiClient,
  body: LoginInput & { code: string },
): Promise<Credentials> {
  return unwrapResponse(api.POST('/auth/password-reset/confirm', { body }));
}

export function fetchUser(api: ApiClient): Promise<User> {
  return unwrapResponse(api.GET('/me'));
}

export function updateUser(api: ApiClient, details: PersonalDetails): Promise<User> {
  const body = { ...details, timeZone: getDeviceTimeZone() };
  return unwrapResponse(api.PATCH('/me', { body }));
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await unwrapResponse(api.DELETE('/me'));
}

export function createCardSetup(api: ApiClient): Promise<CardSetup> {
  return unwrapResponse(api.POST('/me/card-setups'));
}

export function confirmCardSetup(api: ApiClient, id: string): Promise<User> {
  return unwrapResponse(api.POST('/me/card-setups/{id}/confirm', { params: { path: { id } } }));
}
