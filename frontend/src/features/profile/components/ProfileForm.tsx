import { districtSchema, userNameSchema } from '@ritumitra/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { FormScreen, InputField, useSchemaForm } from '../../../components/forms';
import type { IconName } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { selectUser } from '../../../store';
import { saveProfile } from '../../session';
import { DistrictSuggestions } from './DistrictSuggestions';

const profileFormSchema = z.object({ name: userNameSchema, district: districtSchema });

interface ProfileFormProps {
  submitLabel: string;
  submitIcon?: IconName;
  hasBackButton?: boolean;
  /** Shown above the fields until the district's suggestions need the space above the keyboard. */
  introduction?: ReactNode;
  onSaved?: () => void;
}

export function ProfileForm({ introduction, ...screenProps }: ProfileFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useSchemaForm(profileFormSchema, {
    name: user.name ?? '',
    district: user.district ?? '',
  });
  const districtText = useWatch({ control: form.control, name: 'district' });
  const [wasDistrictFocused, setWasDistrictFocused] = useState(false);

  function pickDistrict(district: string): void {
    form.setValue('district', district, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <FormScreen
      {...screenProps}
      title={t('profile.title')}
      form={form}
      onSubmit={(values) => dispatch(saveProfile(values))}
    >
      {!wasDistrictFocused && introduction}
      <InputField
        control={form.control}
        name="name"
        icon="account"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('district')}
      />
      <InputField
        control={form.control}
        name="district"
        icon="map-marker"
        label={t('terms.district')}
        hint={t('profile.districtHint')}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setWasDistrictFocused(true)}
      />
      <DistrictSuggestions text={districtText} onPick={pickDistrict} />
    </FormScreen>
  );
}
