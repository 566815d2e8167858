import type { Settings } from '../../domain/records';
import { useAppDispatch, useSetting } from '../../hooks/useStore';
import { updateSettings } from '../../stores/recordsSlice';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { SegmentSelector } from '../ui/SegmentSelector';

type ChoiceSettingName = 'dailyGoalMinutes' | 'region' | 'romanizationMode' | 'theme';

interface SettingSelectorProps<Name extends ChoiceSettingName> {
  name: Name;
  title: string;
  description?: string;
  values: readonly Settings[Name][];
  getLabel: (value: Settings[Name]) => string;
}

/** A section that chooses one value of a setting. */
export function SettingSelector<Name extends ChoiceSettingName>(props: SettingSelectorProps<Name>) {
  const { name, title, description, values, getLabel } = props;
  const dispatch = useAppDispatch();
  return (
    <Section title={title}>
      <SegmentSelector
        label={title}
        values={values}
        selectedValue={useSetting(name)}
        getLabel={getLabel}
        onSelect={value => dispatch(updateSettings({ [name]: value }))}
      />
      {description !== undefined && (
        <AppText variant="caption" color="foregroundSecondary">
          {description}
        </AppText>
      )}
    </Section>
  );
}
