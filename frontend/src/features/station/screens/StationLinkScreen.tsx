import { type Farm, serialSchema } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InputField, useSchemaForm } from '../../../components/forms';
import {
  HeroPanel,
  IconNote,
  Illustration,
  Panel,
  ScreenFrame,
  ScrollContent,
  SubmitButton,
  ThemedText,
  useToast,
} from '../../../components/ui';
import { useAction, useAppSelector, useRuntime } from '../../../hooks';
import { i18n } from '../../../i18n';
import { selectWriteStatus } from '../../../store';
import { stationApi } from '../store/stationApi';

const linkFormSchema = z.object({
  serial: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .min(1)
    // The message of `serialSchema` is the API's, in English.
    .refine((text) => serialSchema.safeParse(text).success, {
      error: () => i18n.t('errors.station_not_found'),
    })
    .pipe(serialSchema),
});

export function StationLinkScreen({ farm }: { farm: Farm }) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const showToast = useToast();
  const farmWriteStatus = useAppSelector((state) => selectWriteStatus(state, farm.id));
  const [linkStation] = stationApi.useLinkFarmStationMutation();
  const form = useSchemaForm(linkFormSchema, { serial: '' });

  const submission = useAction(
    form.handleSubmit(async ({ serial }) => {
      // A farm that was added offline must reach the server first.
      if (farmWriteStatus === 'pending') await requestSync();
      await linkStation({ farmId: farm.id, serial }).unwrap();
      // The pull brings the farm's `stationId`, which replaces this form with the readings.
      await requestSync();
      showToast(t('station.link.done'));
    }),
  );

  return (
    <ScreenFrame
      title={t('terms.station')}
      footer={
        <SubmitButton icon="link-variant" label={t('station.link.submit')} action={submission} />
      }
    >
      <ScrollContent>
        <HeroPanel
          picture={<Illustration name="station" size={72} />}
          title={t('station.link.title')}
          subtitle={farm.name}
          subtitleSize="body"
        >
          <ThemedText>{t('station.link.benefit')}</ThemedText>
        </HeroPanel>
        <Panel>
          <InputField
            control={form.control}
            name="serial"
            icon="barcode"
            label={t('station.link.serial')}
            hint={t('station.link.serialHint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={() => submission.run()}
          />
        </Panel>
        <IconNote icon="wifi" text={t('station.link.needsNetwork')} />
        <IconNote icon="weather-partly-cloudy" text={t('station.link.optional')} />
      </ScrollContent>
    </ScreenFrame>
  );
}
