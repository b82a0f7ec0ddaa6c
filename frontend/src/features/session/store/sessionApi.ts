import type { CodeRequest, CodeVerification, SignInResult } from '@ritumitra/domain';
import { baseApi } from '../../../store';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/request-code', data }),
    }),
    verifyCode: build.mutation<SignInResult, CodeVerification>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    endSession: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out', data: {} }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});
