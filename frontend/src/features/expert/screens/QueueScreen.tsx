import { type Language, LANGUAGES } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCropOptions } from '../../../components/forms';
import {
  EmptyView,
  FilterMenu,
  Illustration,
  Row,
  ScreenFrame,
  SectionHeading,
} from '../../../components/ui';
import { ExpertQuestionList } from '../components/ExpertQuestionList';

export function QueueScreen() {
  const { t } = useTranslation();
  const cropOptions = useCropOptions();
  const [filter, setFilter] = useState<{ language?: Language; cropId?: string }>({});
  const isFiltered = filter.language !== undefined || filter.cropId !== undefined;

  return (
    <ScreenFrame title={t('expert.queue.title')} hasBackButton={false}>
      <ExpertQuestionList
        request={{ url: '/expert/queue', filter }}
        header={
          <>
            <Row wrap>
              <FilterMenu
                icon="translate"
                label={t('terms.language')}
                options={[
                  { value: undefined, label: t('expert.queue.allLanguages') },
                  ...LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) })),
                ]}
                value={filter.language}
                onChange={(language) => setFilter({ ...filter, language })}
              />
              <FilterMenu
                icon="sprout"
                label={t('terms.crop')}
                options={[
                  {
                    value: undefined,
                    label: t('terms.allCrops'),
                    picture: <Illustration name="stage-growth" />,
                  },
                  ...cropOptions,
                ]}
                value={filter.cropId}
                onChange={(cropId) => setFilter({ ...filter, cropId })}
              />
            </Row>
            <SectionHeading
              icon="inbox"
              title={t('expert.queue.heading')}
              detail={t('expert.queue.order')}
            />
          </>
        }
        emptyView={
          <EmptyView
            picture={<Illustration name="ask-expert" size={72} />}
            title={t('expert.queue.emptyTitle')}
            message={t(isFiltered ? 'expert.queue.filteredMessage' : 'expert.queue.emptyMessage')}
            action={
              isFiltered
                ? { label: t('expert.queue.showAll'), onPress: () => setFilter({}) }
                : undefined
            }
          />
        }
      />
    </ScreenFrame>
  );
}
