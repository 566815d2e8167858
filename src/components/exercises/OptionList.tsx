import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerOption, type AnswerOptionProps, type OptionState } from './AnswerOption';
import type { ChoiceQuestion, Tile } from '../../domain/questions/types';

interface NumberedOptionProps extends Omit<AnswerOptionProps, 'number' | 'onPress'> {
  index: number;
  onSelect: (index: number) => void;
}

/** Memoized, so that a tap redraws only the options whose state changes. */
const NumberedOption = memo(function NumberedOption(props: NumberedOptionProps) {
  const { index, onSelect, ...optionProps } = props;
  return <AnswerOption {...optionProps} number={index + 1} onPress={() => onSelect(index)} />;
});

interface OptionListProps {
  options: Tile[];
  language: ChoiceQuestion['optionLanguage'];
  answerIndex: number;
  selectedIndex: number | null;
  isGraded: boolean;
  onSelect: (index: number) => void;
}

export function OptionList(props: OptionListProps) {
  const { options, language, answerIndex, selectedIndex, isGraded, onSelect } = props;

  const getOptionState = (index: number): OptionState => {
    if (isGraded && index === answerIndex) return 'correct';
    if (index !== selectedIndex) return 'neutral';
    return isGraded ? 'wrong' : 'selected';
  };

  return (
    <View role="radiogroup" style={styles.list}>
      {options.map((option, index) => (
        <NumberedOption
          key={index}
          option={option}
          language={language}
          index={index}
          state={getOptionState(index)}
          isChecked={index === selectedIndex}
          isDisabled={isGraded}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

/** Returns the selected option when it is not the answer. */
export function findWrongOption<Option>(
  { options, answerIndex }: { options: Option[]; answerIndex: number },
  selectedIndex: number | null,
): Option | undefined {
  return selectedIndex === null || selectedIndex === answerIndex
    ? undefined
    : options[selectedIndex];
}

const styles = StyleSheet.create({ list: { gap: 9, marginTop: 4 } });
