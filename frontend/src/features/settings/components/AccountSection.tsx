import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionDialog,
  ErrorBanner,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  StatusBanner,
} from '../../../components/ui';
import { useAction, useAppDispatch, useAppSelector } from '../../../hooks';
import { selectOutboxEntries } from '../../../store';
import { deleteAccount, signOut } from '../../session';

export function AccountSection() {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionHeading icon="account-cog" title={t('settings.account')} />
      <RowGroup>
        <ListRow
          leading={<IconTile name="logout" tone="neutral" />}
          title={t('settings.signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          leading={<IconTile name="delete-forever" tone="danger" />}
          title={t('settings.deleteAccount')}
          titleColor="danger"
          onPress={() => setOpenDialog('deletion')}
        />
      </RowGroup>
      {openDialog === 'signOut' && <SignOutDialog onCancel={closeDialog} />}
      {openDialog === 'deletion' && <AccountDeletionDialog onCancel={closeDialog} />}
    </>
  );
}

function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectOutboxEntries).length;
  const action = useAction(() => dispatch(signOut()));
  return (
    <ActionDialog
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      isLoading={action.isRunning}
      onConfirm={action.run}
      onCancel={onCancel}
    >
      {unsentCount > 0 && (
        <StatusBanner
          icon="cloud-alert"
          message={t('settings.unsentWarning', { count: unsentCount })}
        />
      )}
      <ErrorBanner error={action.error} />
    </ActionDialog>
  );
}

function AccountDeletionDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const action = useAction(() => dispatch(deleteAccount()));
  return (
    <ActionDialog
      tone="danger"
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={action.isRunning}
      onConfirm={action.run}
      onCancel={onCancel}
    >
      <ErrorBanner error={action.error} />
    </ActionDialog>
  );
}
