import type { ScreenProps } from '../../../navigation/routes';
import { IrrigationRuleForm } from '../components/IrrigationRuleForm';
import { NutritionRuleForm } from '../components/NutritionRuleForm';
import { PestRuleForm } from '../components/PestRuleForm';

export function RuleFormScreen({ route }: ScreenProps<'RuleForm'>) {
  const { crop, rule } = route.params;
  switch (rule.type) {
    case 'irrigation':
      return <IrrigationRuleForm crop={crop} rule={rule} />;
    case 'nutrition':
      return <NutritionRuleForm crop={crop} rule={rule} />;
    case 'pest':
      return <PestRuleForm crop={crop} rule={rule} />;
  }
}
