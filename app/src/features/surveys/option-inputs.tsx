import { getOptionLabels, type SurveyQuestion } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useInputBoxStyle } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionInputProps {
  question: SurveyQuestion;
  optionIndexes: number[];
  onChange: (optionIndexes: number[]) => void;
}

/** A second tap deselects an option, so that an optional question can be skipped after all. */
function toggleOption({ question, optionIndexes, onChange }: OptionInputProps, optionIndex: number): void {
  if (optionIndexes.includes(optionIndex)) onChange(optionIndexes.filter((index) => index !== optionIndex));
  else onChange(question.kind === 'multipleChoice' ? [...optionIndexes, optionIndex] : [optionIndex]);
}

export function OptionList(props: OptionInputProps): ReactNode {
  const colors = useColors();
  const boxStyle = useInputBoxStyle(undefined);
  const role = props.question.kind === 'multipleChoice' ? 'checkbox' : 'radio';

  return props.question.options.map((label, optionIndex) => {
    const isSelected = props.optionIndexes.includes(optionIndex);
    return (
      <Touchable
        key={optionIndex}
        role={role}
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => toggleOption(props, optionIndex)}
        style={[boxStyle, isSelected && { borderColor: colors.accent, backgroundColor: colors.accentSurface }]}
      >
        <Row gap="md">
          <Icon name={isSelected ? ICONS[role].selected : ICONS[role].unselected} color="accent" size={22} />
          <Text>{label}</Text>
        </Row>
      </Touchable>
    );
  });
}

export function RatingInput(props: OptionInputProps): ReactNode {
  const selectedIndex = props.optionIndexes[0] ?? -1;
  return (
    <Row role="radiogroup">
      {getOptionLabels(props.question).map((label, optionIndex) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={optionIndex === selectedIndex}
          onPress={() => toggleOption(props, optionIndex)}
          style={{ flex: 1, alignItems: 'center' }}
        >
          <Icon name={optionIndex <= selectedIndex ? 'star' : 'star-outline'} color="accent" size={34} />
          <Text variant="caption">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
}
