import type { CodeVerification, Language, User } from '@ritumitra/domain';
import { i18n } from '../../../i18n';
import {
  type AppThunk,
  enqueueWrite,
  preferencesChanged,
  removeEntries,
  selectOptionalUser,
  selectOutboxEntries,
  selectUser,
} from '../../../store';
import { sessionApi } from './sessionApi';

const { endpoints } = sessionApi;

export function signIn(verification: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { switchSession }) => {
    const session = await dispatch(endpoints.verifyCode.initiate(verification)).unwrap();
    dispatch(preferencesChanged({ expiredSessionPhone: null }));
    await switchSession(session);
  };
}

/** Works offline too. Unsent writes stay on the phone until the same user signs in again. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { switchSession, userStorage }) => {
    await dispatch(endpoints.endSession.initiate());
    await switchSession(null, () => userStorage.clearDownloadedData());
  };
}

/** Deletes the account on the server, then everything that the phone holds of it. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { switchSession, userStorage }) => {
    await dispatch(endpoints.deleteAccount.initiate()).unwrap();
    await switchSession(null, async () => {
      await dispatch(removeEntries(selectOutboxEntries(getState())));
      await userStorage.clearDownloadedData();
    });
  };
}

export function saveProfile(
  fields: Partial<Pick<User, 'name' | 'district' | 'language' | 'alertToggles'>>,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueWrite({
        entity: 'users',
        recordId: selectUser(getState()).id,
        parentId: null,
        request: { method: 'PATCH', url: '/me', data: fields },
        localChange: { type: 'patch', fields },
      }),
    );
}

/** Switches the interface at once, and tells the server, which translates the notifications. */
export function changeLanguage(language: Language): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(preferencesChanged({ language }));
    await i18n.changeLanguage(language);
    const user = selectOptionalUser(getState());
    if (user && user.language !== language) await dispatch(saveProfile({ language }));
  };
}
