import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicListScreen } from '@/components/firstAid/TopicListScreen';
import {
  AntibioticsScene,
  BloodTestScene,
  CrawlingTickScene,
  IllnessRiskScene,
  TickTestScene,
  VaccinationScene,
} from '@/components/illustrations/firstAid/QuestionScenes';

export default function QuestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const messages = t('firstAid.questions.topics', { returnObjects: true });
  return (
    <TopicListScreen
      title={t('firstAid.questions.title')}
      topics={[
        { ...messages.illnessRisk, Illustration: IllnessRiskScene },
        { ...messages.tickTest, Illustration: TickTestScene },
        { ...messages.antibiotics, Illustration: AntibioticsScene },
        { ...messages.bloodTest, Illustration: BloodTestScene },
        { ...messages.vaccination, Illustration: VaccinationScene },
        { ...messages.crawlingTick, Illustration: CrawlingTickScene },
      ]}
    />
  );
}
