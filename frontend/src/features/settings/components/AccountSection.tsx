import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmationDialog,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  StatusBanner,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { selectOutboxEntries } from '../../../store';
import { deleteAccount, signOut } from '../../session';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectOutboxEntries).length;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionHeading icon="account-cog" title={t('settings.account')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="logout" tone="neutral" />}
          title={t('settings.signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          leading={<IconTile icon="delete-forever" tone="danger" />}
          title={t('settings.deleteAccount')}
          titleColor="danger"
          onPress={() => setOpenDialog('deletion')}
        />
      </RowGroup>
      {openDialog === 'signOut' && (
        <ConfirmationDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          action={() => dispatch(signOut())}
          onClose={closeDialog}
        >
          {unsentCount > 0 && (
            <StatusBanner
              icon="cloud-alert"
              message={t('settings.unsentWarning', { count: unsentCount })}
            />
          )}
        </ConfirmationDialog>
      )}
      {openDialog === 'deletion' && (
        <ConfirmationDialog
          tone="danger"
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('common.delete')}
          action={() => dispatch(deleteAccount())}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
