import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getFailureCode } from '../../services/httpClient';
import { cornerRadius, spacing, type Tone, tones } from '../../theme';
import { ActionButton, type ButtonAction } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { StatusBanner } from './StatusBanner';
import { ThemedText } from './ThemedText';

interface EmptyViewProps {
  title: string;
  message?: string;
  /** An icon's name, or an illustration. */
  picture: IconName | ReactElement;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyView({ title, message, picture, tone = 'primary', action }: EmptyViewProps) {
  return (
    <View style={styles.view}>
      <View
        style={[
          styles.picture,
          { backgroundColor: tones[tone].fill, borderColor: tones[tone].border },
        ]}
      >
        {typeof picture === 'string' ? <Icon name={picture} color={tone} size={56} /> : picture}
      </View>
      <ThemedText size="title" bold align="center">
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="secondary" align="center">
          {message}
        </ThemedText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View style={styles.view}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={tones.primary.foreground}
      />
      <ThemedText color="secondary">{t('common.loading')}</ThemedText>
    </View>
  );
}

/** Replaces content that could not be loaded. `error` is a query's error. */
export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const code = getFailureCode(error);
  return (
    <EmptyView
      tone="caution"
      picture={code === 'network_unavailable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Replaces the content of a `query` that has no result yet. */
export function QueryPlaceholder({
  query,
}: {
  query: { isError: boolean; error?: unknown; refetch: () => unknown };
}) {
  return query.isError ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingView />
  );
}

/** Replaces the content of a record that was deleted. */
export function NotFoundView({ action }: Pick<EmptyViewProps, 'action'>) {
  const { t } = useTranslation();
  return (
    <EmptyView
      tone="neutral"
      picture="delete-empty-outline"
      title={t('errors.not_found')}
      action={action}
    />
  );
}

/** Explains a failed action. Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <StatusBanner tone="danger" message={t(`errors.${getFailureCode(error)}`)} />
  ) : null;
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 220, maxWidth: '100%' },
  picture: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
  },
});
