import { MAX_SEARCH_TEXT_LENGTH } from '@wind-band/contract/groups';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACING, useColors } from './theme';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  label: string;
  /** Called with the trimmed text once typing pauses. The field itself is never rewritten. */
  onSearch: (text: string) => void;
  initialText?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, initialText = '', autoFocus = false }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState(initialText);
  const reportText = useEffectEvent((value: string) => onSearch(value.trim().slice(0, MAX_SEARCH_TEXT_LENGTH)));

  useEffect(() => {
    const timeout = setTimeout(() => reportText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <Row gap="sm" background="surface" style={[styles.field, { borderColor: colors.controlBorder }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton label={t('clear')} icon="close-circle" color="textSecondary" onPress={() => setText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, fontSize: 16 },
});
