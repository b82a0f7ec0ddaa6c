import { formatPhone } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InputField, phoneFieldSchema, useSchemaForm } from '../../../components/forms';
import {
  HeaderChip,
  Panel,
  ScreenFrame,
  ScrollContent,
  StatusBanner,
  SubmitButton,
} from '../../../components/ui';
import { useAction, useAppSelector } from '../../../hooks';
import { LANGUAGE_ENDONYMS, useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { BrandMark } from '../components/BrandMark';
import { sessionApi } from '../store/sessionApi';

const phoneFormSchema = z.object({ phone: phoneFieldSchema });

export function PhoneEntryScreen({ navigation }: ScreenProps<'PhoneEntry'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const expiredSessionPhone = useAppSelector((state) => state.preferences.expiredSessionPhone);
  const [requestCode] = sessionApi.useRequestCodeMutation();
  const form = useSchemaForm(phoneFormSchema, { phone: formatPhone(expiredSessionPhone ?? '') });

  const submission = useAction(
    form.handleSubmit(async ({ phone }) => {
      await requestCode({ phone, language }).unwrap();
      navigation.navigate('CodeEntry', { phone });
    }),
  );

  return (
    <ScreenFrame
      title={t('session.signIn')}
      hasBackButton={false}
      headerActions={
        <HeaderChip
          icon="translate"
          label={t('terms.language')}
          value={LANGUAGE_ENDONYMS[language]}
          onPress={() => navigation.navigate('LanguagePicker')}
        />
      }
      footer={
        <SubmitButton icon="message-text" label={t('session.sendCode')} action={submission} />
      }
    >
      <ScrollContent>
        {expiredSessionPhone ? (
          <StatusBanner icon="lock-clock" message={t('session.expired')} />
        ) : (
          <BrandMark />
        )}
        <Panel>
          <InputField
            control={form.control}
            name="phone"
            icon="cellphone"
            label={t('terms.phone')}
            hint={t('session.phoneHint')}
            prefix="+91"
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => submission.run()}
          />
        </Panel>
      </ScrollContent>
    </ScreenFrame>
  );
}
